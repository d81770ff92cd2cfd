import { normalizeText } from '@atobanashi/contract/core/text';
import { newsInputSchema } from '@atobanashi/contract/features/news';
import { string } from 'yup';

const SEPARATED_DATE_PATTERN = /^(2\d{3})\D(\d\d?)\D(\d\d?)日?$/;
const COMPACT_DATE_PATTERN = /^(2\d{3})(\d\d)(\d\d)$/;

export function formatDateInput(date: Date): string {
  return `${date.getFullYear()}/${date.getMonth() + 1}/${date.getDate()}`;
}

/** Parses year, month and day as local midnight. Returns undefined for a day that does not exist. */
export function parseDateInput(text: string): Date | undefined {
  const compactText = normalizeText(text).replace(/\s/g, '');
  const match = SEPARATED_DATE_PATTERN.exec(compactText) ?? COMPACT_DATE_PATTERN.exec(compactText);
  if (!match) return undefined;
  const monthIndex = Number(match[2]) - 1;
  const date = new Date(Number(match[1]), monthIndex, Number(match[3]));
  return date.getMonth() === monthIndex ? date : undefined;
}

/** The contract's rules, with `publishedAt` as the moderator types it. */
export const newsFormSchema = newsInputSchema.shape({
  publishedAt: string()
    .defined()
    .test('invalid_date', 'publishedAt must be today or earlier', (text) => {
      const date = parseDateInput(text);
      return date !== undefined && date <= new Date();
    }),
});
