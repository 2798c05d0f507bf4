/** A JSON value as a template for PostgreSQL's `format()`, and its arguments. Never built from request input. */
interface JsonSql {
  template: string;
  expressions: string[];
}

export function buildIsoStringSql(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function buildJsonNumber(expression: string): JsonSql {
  return { template: '%s', expressions: [expression] };
}

/** For free text, which PostgreSQL escapes. */
export function buildJsonText(column: string): JsonSql {
  return { template: '%s', expressions: [`to_json(${column})`] };
}

/** Only for a value whose type or constraint excludes every character that JSON escapes, such as a uuid. */
export function buildJsonToken(expression: string): JsonSql {
  return { template: '"%s"', expressions: [expression] };
}

export function buildJsonInstant(column: string): JsonSql {
  return buildJsonToken(buildIsoStringSql(column));
}

export function buildJsonObject<Shape>(valuesByKey: Record<keyof Shape, JsonSql>): JsonSql {
  const entries = Object.entries<JsonSql>(valuesByKey);
  const members = entries.map(([key, { template }]) => `"${key}":${template}`);
  return { template: `{${members.join()}}`, expressions: entries.flatMap(([, value]) => value.expressions) };
}

/**
 * Returns an expression whose result is one line of JSON. No argument may be null. `json_build_object` and
 * `row_to_json` are slower, because they classify every value's type and escape every key for each row.
 */
export function toJsonExpression({ template, expressions }: JsonSql): string {
  return `format('${template}', ${expressions.join(', ')})`;
}
