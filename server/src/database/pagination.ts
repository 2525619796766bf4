import {z} from 'zod';
import {ApiError} from '../http/errors.js';
import {uuid} from '../http/fields.js';

export const PAGE_SIZE = 20;

/** A position in a list ordered by `(created_at, id) DESC`. */
export interface Cursor {
  createdAt: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const LATEST_TIME = Date.UTC(2200, 0);
const FIRST_CURSOR: Cursor = {
  createdAt: new Date(LATEST_TIME),
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};
const cursorSchema = z.tuple([
  z.coerce.number().int().min(0).max(LATEST_TIME),
  uuid,
]);

/** Without `text`, returns a finite cursor that precedes every row. */
export function parseCursor(text: string | undefined): Cursor {
  if (!text) {
    return FIRST_CURSOR;
  }
  const result = cursorSchema.safeParse(text.split('_'));
  if (!result.success) {
    throw new ApiError('validationFailed', {fieldErrors: {cursor: 'invalid'}});
  }
  const [time, id] = result.data;
  return {createdAt: new Date(time), id};
}

/** Returns the rows of two queries with the same cursor, each once, in the order of a list. */
export function mergeRows<Row extends Cursor>(
  first: Row[],
  second: Row[],
): Row[] {
  const rowsById = new Map([...first, ...second].map(row => [row.id, row]));
  return [...rowsById.values()].sort(
    (left, right) =>
      right.createdAt.getTime() - left.createdAt.getTime() ||
      (left.id < right.id ? 1 : -1),
  );
}

/** `rows` is the result of a query with `LIMIT PAGE_SIZE + 1`. */
export function createPage<Row extends Cursor, Item>(
  rows: Row[],
  serialize: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(serialize),
    nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null,
  };
}
