import type { Wording } from '../wording';
import { accept, reject, type FieldRule } from './checked';

interface TextLimits {
  max: number;
  /** What to say when it is empty. Left out, the text is optional. */
  required?: Wording;
  multiline?: boolean;
}

// Control characters other than tabs and line breaks, and halves of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

export function textRule({ max, required, multiline = false }: TextLimits): FieldRule<string> {
  return (input) => {
    const text = input.trim().replace(multiline ? /\r\n?/g : /[\t\n\r]+/g, multiline ? '\n' : ' ');
    if (text === '' && required) return reject(required);
    if (text.length > max) {
      return reject({ en: `Use at most ${max} characters.`, es: `Usa ${max} caracteres como máximo.` });
    }
    if (UNSTORABLE.test(text)) {
      return reject({
        en: 'This has a hidden character that we cannot store. Type it again instead of pasting.',
        es: 'Tiene un carácter oculto que no podemos guardar. Escríbelo de nuevo sin pegarlo.',
      });
    }
    return accept(text);
  };
}

const MAX_REASON_LENGTH = 500;

export const checkReason = textRule({
  max: MAX_REASON_LENGTH,
  multiline: true,
  required: { en: 'Give a reason.', es: 'Escribe el motivo.' },
});

export const checkOptionalReason = textRule({ max: MAX_REASON_LENGTH, multiline: true });
