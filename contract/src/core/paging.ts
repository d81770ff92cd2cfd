import { array, object, string, type ISchema, type ObjectSchema } from 'yup';
import { serialIdSchema } from './fields';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** The input of a list that is ordered by one serial id. */
export const pageInputSchema = object({ cursor: serialIdSchema });

export function definePage<Item>(itemSchema: ISchema<Item>): ObjectSchema<Page<Item>> {
  return object({ items: array(itemSchema).required(), nextCursor: string().nullable().defined() });
}
