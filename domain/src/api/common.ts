import { z } from 'zod';
import { isCalendarDate } from '../calendar-date';
import { accept, reject, type FieldRule } from '../fields/checked';

// The app imports only types from this folder: zod is too heavy to ship to a phone.

/** Runs a field rule inside a schema. Its wording travels with the issue to the error answer. */
export function ruled<Input, Value>(
  base: z.ZodType<Input, Input>,
  rule: FieldRule<Input, Value>,
): z.ZodType<Value, Input> {
  return base.transform((input, context) => {
    const checked = rule(input);
    if (checked.ok) return checked.value;
    context.addIssue({ code: 'custom', message: checked.problem.en, params: { wording: checked.problem } });
    return z.NEVER;
  });
}

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime();

export const calendarDate = ruled(z.string(), (text) =>
  isCalendarDate(text.trim())
    ? accept(text.trim())
    : reject({ en: 'Enter a real date as YYYY-MM-DD.', es: 'Escribe una fecha real como AAAA-MM-DD.' }),
);

/** About 0.1 mm. A smaller non-zero angle can cause a float8 underflow error in PostgreSQL's trigonometry. */
const MIN_NONZERO_DEGREES = 1e-9;

export function normalizeDegrees(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item>(item: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The answer of a call that has nothing to report. */
export const done = z.object({});

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
