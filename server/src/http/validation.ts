import { invalid, notFound } from '@relevo/domain/refusal';
import type { Wording } from '@relevo/domain/wording';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

function wordingOf(issue: z.core.$ZodIssue): Wording {
  switch (issue.code) {
    case 'custom':
      if (issue.params?.wording) return issue.params.wording as Wording;
      break;
    case 'too_big':
      return { en: `The most allowed is ${issue.maximum}.`, es: `El máximo permitido es ${issue.maximum}.` };
    case 'too_small':
      return { en: `The least allowed is ${issue.minimum}.`, es: `El mínimo permitido es ${issue.minimum}.` };
    case 'invalid_value':
      return {
        en: `Use one of: ${issue.values.join(', ')}.`,
        es: `Usa uno de estos: ${issue.values.join(', ')}.`,
      };
    case 'invalid_type':
      return {
        en: 'This is missing or of the wrong type.',
        es: 'Este dato falta o no es del tipo correcto.',
      };
  }
  return { en: 'This value is not valid.', es: 'Este valor no es válido.' };
}

/** Parses input, or throws the 400 that names each bad field. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw invalid(
    Object.fromEntries(
      parsed.error.issues.map((issue) => [String(issue.path[0] ?? 'body'), wordingOf(issue)]),
    ),
  );
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    // A body whose fields are all optional may be left out.
    if (httpPart !== 'params') return { value: parseInput(schema, input ?? {}) };
    // A malformed id names nothing, just as an unknown one does.
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: notFound() };
  };
