import { normalizeText } from '@atobanashi/contract/core/text';
import { string } from 'yup';

/** A position from 1 as the moderator types it. It may be empty. */
export const positionSchema = string()
  .transform((text: string) => normalizeText(text).trim())
  .defined()
  .matches(/^(0*[1-9]\d{0,3})?$/);

/** Returns the `order` to send, or undefined if `position` is empty or unchanged. */
export function getChangedOrder(position: string, basePosition?: string): number | undefined {
  return position === '' || position === basePosition ? undefined : Number(position);
}
