import { hash } from 'node:crypto';

// Sample rows derive their ids and values from a key, so every start plans the same rows for the same date.

export function deriveUuid(key: string): string {
  const hex = hash('sha256', key);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

/** Returns an integer from 0 to `limit` - 1. */
export const deriveInteger = (key: string, limit: number): number =>
  hash('sha256', key, 'buffer').readUInt32BE() % limit;

/** Treats `items` as a cycle. `index` may be negative. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('items is empty');
  return item;
}

export const deriveItem = <Item>(key: string, items: readonly Item[]): Item =>
  getCyclicItem(items, deriveInteger(key, items.length));
