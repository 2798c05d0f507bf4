import fc from 'fast-check';

/** Set FUZZ_SEED to explore other inputs. */
export const SEED = Number(process.env.FUZZ_SEED ?? 20270107);

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const UUID_PATTERN = /^[0-9a-f-]{36}$/;

const WRONG_TYPES = [null, true, 7, 'text', ['1', '2'], { toString: 1 }];
const BAD_NUMBERS = [-1, 0, 0.5, 5e-324, 90, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 63, 1e308];
const BAD_DATES = [
  '0000-01-01',
  '1000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2027-03-14',
  '2999-12-31',
  '+275760-09-13',
];
const BAD_TIMES = ['00:00', '02:30', '23:59', '24:00', '9:5', '09:00\0'];
const BAD_IDS = [UNKNOWN_ID, `${UNKNOWN_ID}\0`, `{${UNKNOWN_ID}}`, ''];
const BAD_SUFFIXES = [
  '\0',
  '\ud800',
  '\r\nX-Injected: 1',
  `'"\\%_<script>`,
  '\u202e😀\uff3c',
  'é'.repeat(2100),
];

const encodeCursor = (...parts: string[]) => Buffer.from(parts.join('\0')).toString('base64url');

export const BAD_CURSORS = [
  '!',
  encodeCursor('-1'),
  encodeCursor('9007199254740991'),
  encodeCursor('1e400'),
  encodeCursor('0000-01-01T00:00:00Z', UNKNOWN_ID),
  encodeCursor('9999-12-31T23:59:59.999999999Z', UNKNOWN_ID),
  encodeCursor('2027-01-07T15:00:00Z', 'not-an-id'),
  encodeCursor("'; --", UNKNOWN_ID, ''),
];

/** Already percent-encoded. The third is a lone surrogate. */
export const BAD_PATH_PARAMS = ['%', '%00', '%ED%A0%80', '__proto__', 'x'.repeat(500), UNKNOWN_ID];

export const BAD_JSON_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{}}',
  '['.repeat(9000) + ']'.repeat(9000),
];

export const BAD_CONTENT_TYPES = [';', 'multipart/form-data', 'text/plain', 'application/json; charset=\xff'];

export const BAD_HEADERS: Record<string, string>[] = [
  { authorization: `Bearer ${'\xff'.repeat(4000)}`, 'accept-language': ';q=,*;q=NaN,\xff' },
  { 'idempotency-key': '\xff'.repeat(255), 'accept-language': '\xff;;', 'x-forwarded-for': '::,\xff' },
];

const listBadStrings = (validText: string) => ['', ' ', ...BAD_SUFFIXES.map((suffix) => validText + suffix)];

/** Most results keep the type and shape of `validValue`, so that they pass the schema's type check. */
function listNearMisses(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return BAD_NUMBERS;
  if (typeof validValue === 'boolean') return [];
  if (Array.isArray(validValue)) {
    const [item] = validValue;
    return [[item, item], Array(1001).fill(item), ...listNearMisses(item).map((badItem) => [item, badItem])];
  }
  // The valid request omits this optional field, so its type is unknown.
  if (typeof validValue !== 'string') return [UNKNOWN_ID, 2 ** 63, ...listBadStrings('text')];
  if (UUID_PATTERN.test(validValue)) return BAD_IDS;
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return [...BAD_DATES, `${validValue}\0`];
  if (/^\d\d:\d\d$/.test(validValue)) return BAD_TIMES;
  return listBadStrings(validValue);
}

export const listBadValues = (validValue: unknown) => [...WRONG_TYPES, ...listNearMisses(validValue)];

export function createValueArbitrary(validValue: unknown): fc.Arbitrary<unknown> {
  const listedValue = fc.constantFrom(...listBadValues(validValue));
  if (typeof validValue === 'number')
    return fc.oneof(listedValue, fc.double(), fc.integer({ min: -200, max: 2000 }));
  if (typeof validValue === 'string')
    return fc.oneof(listedValue, fc.string({ unit: 'binary' }), fc.string());
  return fc.oneof(listedValue, fc.jsonValue());
}
