import { isCalendarDate } from '../calendar-date';
import { siteDate } from '../site-time';
import type { Instant } from '../time';
import type { Wording } from '../wording';
import { accept, reject, type Checked } from './checked';
import { textRule } from './text';

export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 50;
export const MIN_BIRTH_DATE = '1900-01-01';

const MIN_AGE_YEARS = 18;
const MAX_NAME_LENGTH = 120;
/** The date changes last in Hawaii, so no worker in any state is accepted before their birthday. */
const AGE_TIME_ZONE = 'Pacific/Honolulu';
const ZIP_CODE_PATTERN = /^(\d{5})(?:[- ]?\d{4})?$/;

export const UNKNOWN_POSTCODE_MESSAGE: Wording = {
  en: "We can't find that ZIP code. Check it, or use one close to your home.",
  es: 'No encontramos ese código postal. Revísalo o usa uno cercano a tu casa.',
};

const validateNameText = textRule({
  max: MAX_NAME_LENGTH,
  required: { en: 'Enter your legal name.', es: 'Escribe tu nombre legal.' },
});

export function validateName(input: string): Checked<string> {
  const result = validateNameText(input);
  if (result.ok && !/\p{L}/u.test(result.value)) {
    return reject({
      en: 'Enter your name in letters, as it appears on your ID.',
      es: 'Escribe tu nombre con letras, como aparece en tu identificación.',
    });
  }
  return result;
}

/** A February 29 birthday falls on March 1 in a non-leap year. */
export function calculateAge(birthDate: string, now: Instant): number {
  const today = siteDate(now, AGE_TIME_ZONE);
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function validateBirthDate(input: string, now: Instant): Checked<string> {
  const birthDate = input.trim();
  if (birthDate === '') {
    return reject({ en: 'Enter your date of birth.', es: 'Indica tu fecha de nacimiento.' });
  }
  if (!isCalendarDate(birthDate) || birthDate < MIN_BIRTH_DATE) {
    return reject({
      en: 'Enter a real date of birth, with a 4-digit year.',
      es: 'Indica una fecha de nacimiento real, con el año de 4 dígitos.',
    });
  }
  if (calculateAge(birthDate, now) < MIN_AGE_YEARS) {
    return reject({
      en: `You must be ${MIN_AGE_YEARS} or older to work with Relevo.`,
      es: `Debes tener ${MIN_AGE_YEARS} años o más para trabajar con Relevo.`,
    });
  }
  return accept(birthDate);
}

/** Returns the five-digit code of a ZIP or ZIP+4. Only the server knows whether that code exists. */
export function validatePostcode(input: string): Checked<string> {
  const postcode = ZIP_CODE_PATTERN.exec(input.trim())?.[1];
  if (postcode) return accept(postcode);
  return reject({ en: 'Enter a 5-digit ZIP code.', es: 'Escribe un código postal de 5 dígitos.' });
}

export function validateRadius(radiusKm: number): Checked<number> {
  if (Number.isInteger(radiusKm) && radiusKm >= MIN_RADIUS_KM && radiusKm <= MAX_RADIUS_KM) {
    return accept(radiusKm);
  }
  return reject({
    en: `Choose a whole number from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km.`,
    es: `Elige un número entero de ${MIN_RADIUS_KM} a ${MAX_RADIUS_KM} km.`,
  });
}
