import { id, instant, type Page } from '@relevo/domain/api/common';
import { invalid } from '@relevo/domain/refusal';
import { z } from 'zod';

// Lists are paged by key, never by offset, so rows that come or go can't make a page skip or repeat.

export const byInstant = z.tuple([instant.transform((text) => new Date(text)), id]);
export const bySeq = z.tuple([z.coerce.number().int().nonnegative()]);

/** The sort key of the last row that the caller has, or undefined on the first page. */
export function readCursor<Key>(shape: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  const parsed = shape.safeParse(Buffer.from(cursor, 'base64url').toString().split('\0'));
  if (parsed.success) return parsed.data;
  throw invalid({
    cursor: {
      en: 'This page marker is not valid. Start from the first page.',
      es: 'Este marcador de página no es válido. Empieza desde la primera.',
    },
  });
}

/** Makes a page from rows fetched with `limit + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => (string | number | Date)[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const key = last && keyOf(last).map((part) => (part instanceof Date ? part.toISOString() : part));
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: key ? Buffer.from(key.join('\0')).toString('base64url') : null,
  };
}
