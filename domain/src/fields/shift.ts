import { isCalendarDate } from '../calendar-date';
import type { RoleId } from '../roles';
import { accept, reject, type Checked } from './checked';
import { textRule } from './text';

const MAX_RATE_CENTS = 50_000;
const MAX_HEADCOUNT = 50;

export function validateRateCents(rateCents: number): Checked<number> {
  if (Number.isInteger(rateCents) && rateCents > 0 && rateCents <= MAX_RATE_CENTS) return accept(rateCents);
  return reject({
    en: 'The hourly rate must be from $0.01 to $500.00.',
    es: 'El pago por hora debe ser de $0.01 a $500.00.',
  });
}

/** Parses "18", "18.5", "18,50" or "$18.50" into cents, without floating-point arithmetic. */
export function parseRate(input: string): Checked<number> {
  const amount = input.trim().replace(/^\$\s*|\s*\$$/g, '');
  if (/[.,]\d{3}/.test(amount)) {
    return reject({
      en: 'Use two decimals at most and no thousands separator, such as 18.50.',
      es: 'Usa dos decimales como máximo y sin separador de miles, como 18.50.',
    });
  }
  const match = /^(\d+)(?:[.,](\d{0,2}))?$/.exec(amount);
  if (!match) {
    return reject({
      en: 'Enter the hourly rate, such as 18.50.',
      es: 'Escribe el pago por hora, como 18.50.',
    });
  }
  const [, dollars, cents = ''] = match;
  return validateRateCents(Number(dollars) * 100 + Number(cents.padEnd(2, '0')));
}

export function validateHeadcount(headcount: number): Checked<number> {
  if (Number.isInteger(headcount) && headcount >= 1 && headcount <= MAX_HEADCOUNT) return accept(headcount);
  return reject({
    en: `Enter from 1 to ${MAX_HEADCOUNT} workers.`,
    es: `Escribe de 1 a ${MAX_HEADCOUNT} personas.`,
  });
}

export function validateBreakMinutes(breakMin: number): Checked<number> {
  if (Number.isInteger(breakMin) && breakMin >= 0) return accept(breakMin);
  return reject({
    en: 'Enter the break in whole minutes, or 0 for none.',
    es: 'Escribe el descanso en minutos enteros, o 0 si no hay.',
  });
}

/** Normalises a 24-hour time to HH:mm. */
export function validateTimeOfDay(input: string): Checked<string> {
  if (input.trim() === '') return reject({ en: 'Choose a time.', es: 'Elige una hora.' });
  const time = input.trim();
  if (/^([01]?\d|2[0-3]):[0-5]\d$/.test(time)) return accept(time.padStart(5, '0'));
  return reject({ en: 'Enter a time from 00:00 to 23:59.', es: 'Escribe una hora de 00:00 a 23:59.' });
}

export const validateDressCode = textRule({ max: 200 });

export const validateInstructions = textRule({ max: 2000, multiline: true });

export const validateRosterMessage = textRule({
  max: 500,
  multiline: true,
  required: { en: 'Write a message.', es: 'Escribe un mensaje.' },
});

export function validateShiftDate(date: string): Checked<string> {
  return isCalendarDate(date) ? accept(date) : reject({ en: 'Choose a date.', es: 'Elige una fecha.' });
}

export function validateSiteSelection(siteId: string | null): Checked<string> {
  return siteId ? accept(siteId) : reject({ en: 'Choose a site.', es: 'Elige un sitio.' });
}

export function validateRoleSelection(roleId: RoleId | null): Checked<RoleId> {
  return roleId ? accept(roleId) : reject({ en: 'Choose a role.', es: 'Elige un puesto.' });
}
