import type { Wording } from '../wording';

/** What a field rule gives: the clean value, or what is wrong. Forms and API schemas call the same rules. */
export type Checked<Value> = { ok: true; value: Value } | { ok: false; problem: Wording };

export type FieldRule<Input, Value = Input> = (input: Input) => Checked<Value>;

export const accept = <Value>(value: Value): Checked<Value> => ({ ok: true, value });

export const reject = (problem: Wording): Checked<never> => ({ ok: false, problem });
