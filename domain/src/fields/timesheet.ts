import { accept, reject, type Checked } from './checked';

export const RATINGS = [1, 2, 3, 4, 5];
/** The form value before a rating is chosen. */
export const NO_RATING = 0;
const MAX_APPROVED_MINUTES = 24 * 60;

const CLOCK_PATTERN = /^(\d+)[:h]([0-5]\d)h?$/;
const DECIMAL_HOURS_PATTERN = /^(\d+|\d*\.\d{1,2})h?$/;
const HOURS_AND_MINUTES_PATTERN = /^(?:(\d+)h)?(\d+)m$/;

function parseMinutes(input: string): number | null {
  const text = input
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace(/hours?|horas?|hrs?/, 'h')
    .replace(/minut[eo]s?|mins?/, 'm');

  const decimalMatch = DECIMAL_HOURS_PATTERN.exec(text);
  if (decimalMatch) return Math.round(Number(decimalMatch[1]) * 60);

  const match = CLOCK_PATTERN.exec(text) ?? HOURS_AND_MINUTES_PATTERN.exec(text);
  return match ? Number(match[1] ?? 0) * 60 + Number(match[2]) : null;
}

export function validateApprovedMinutes(minutes: number): Checked<number> {
  if (Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_APPROVED_MINUTES) return accept(minutes);
  return reject({
    en: 'Approve from 0 to 24 hours, in whole minutes.',
    es: 'Aprueba de 0 a 24 horas, en minutos enteros.',
  });
}

/** Converts "7:30", "7.5", "7,5", "7h30", "7 h 30 min" or "450 min" to minutes. A bare number is hours. */
export function validateHoursInput(input: string): Checked<number> {
  const minutes = parseMinutes(input);
  if (minutes === null) {
    return reject({
      en: 'Enter the time as 7:30, 7.5 or 450 min.',
      es: 'Escribe el tiempo como 7:30, 7.5 o 450 min.',
    });
  }
  if (minutes > MAX_APPROVED_MINUTES) {
    return reject({
      en: 'That is over 24 hours. For minutes, add "min", as in 450 min.',
      es: 'Son más de 24 horas. Para minutos, agrega "min", como en 450 min.',
    });
  }
  return accept(minutes);
}

/** The inverse of `validateHoursInput`: 450 gives "7:30". */
export function formatHoursInput(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function validateRating(rating: number): Checked<number> {
  if (RATINGS.includes(rating)) return accept(rating);
  return reject({ en: 'Choose a rating from 1 to 5.', es: 'Elige una calificación de 1 a 5.' });
}
