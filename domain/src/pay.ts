import { minutesBetween, type TimeRange } from './time';

export const CURRENCY = 'USD';

export interface PayTerms extends TimeRange {
  breakMin: number;
  rateCents: number;
}

/** Whole numbers only, half a cent up: floats would lose that half cent. */
export const payCents = (minutes: number, rateCents: number): number =>
  Math.floor((minutes * rateCents + 30) / 60);

export const paidMinutes = ({ startAt, endAt, breakMin }: Omit<PayTerms, 'rateCents'>): number =>
  Math.max(0, minutesBetween(startAt, endAt) - breakMin);

export const estimatedCents = (terms: PayTerms): number => payCents(paidMinutes(terms), terms.rateCents);

export function sumCents(amounts: { amountCents: number }[]): number {
  return amounts.reduce((total, { amountCents }) => total + amountCents, 0);
}
