import { daysBetween, utcMidnight } from './calendar-date';
import { wallClock } from './site-time';
import { epochMs, type Instant, type TimeRange } from './time';
import { REGIONAL_LOCALE, type Locale } from './wording';

const DATE_STYLES = {
  /** Fri, Jan 8 */
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Friday, January 8 */
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 8, 2027 */
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  /** 9:00 AM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 9:00 AM CST */
  zonedTime: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  /** Sun, Jan 10, 9:00 AM */
  dayTime: { weekday: 'short', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  money: { style: 'currency', currency: 'USD' },
  wholeMoney: { style: 'currency', currency: 'USD', minimumFractionDigits: 0, maximumFractionDigits: 0 },
  tenths: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  count: {},
} as const satisfies Record<string, Intl.NumberFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Building a formatter costs far more than using one, and a list formats every row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/** es-US abbreviates to "8 ene" alone but to "8 de ene" after a weekday. List rows fit only the shorter form. */
const shortenDate = (text: string): string => text.replace(' de ', ' ');

/** Prevents a line break between "9:00" and "AM". */
const joinDayPeriod = (text: string): string => text.replace(/(:\d\d) /, '$1\u00a0');

export function formatInstant(instant: Instant, timeZone: string, style: DateStyle, locale: Locale): string {
  const key = `${locale} ${style} ${timeZone}`;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(REGIONAL_LOCALE[locale], { ...DATE_STYLES[style], timeZone });
  dateFormats.set(key, format);
  const text = format.format(epochMs(instant));
  if (style === 'day') return shortenDate(text);
  if (style === 'dayTime') return joinDayPeriod(shortenDate(text));
  return text;
}

/** A time that follows a preposition. Spanish needs an article there: "la 1:45 p.m.", "las 8:45 a.m.". */
export function formatTimeInSentence(instant: Instant, timeZone: string, locale: Locale): string {
  const time = joinDayPeriod(formatInstant(instant, timeZone, 'time', locale));
  if (locale === 'en') return time;
  return time.startsWith('1:') ? `la ${time}` : `las ${time}`;
}

function formatNumber(value: number, style: keyof typeof NUMBER_STYLES, locale: Locale): string {
  const key = `${locale} ${style}`;
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(REGIONAL_LOCALE[locale], NUMBER_STYLES[style]);
  numberFormats.set(key, format);
  return format.format(value);
}

export const formatDate = (date: string, style: DateStyle, locale: Locale): string =>
  formatInstant(utcMidnight(date), 'UTC', style, locale);

/** "6:00 – 10:00 AM", "9:00 AM – 5:00 PM" or, ending the next day, "6:00 PM – 1:00 AM +1". */
export function formatTimeRange(
  { startAt, endAt }: TimeRange,
  timeZone: string,
  locale: Locale,
  endStyle: 'time' | 'zonedTime' = 'time',
): string {
  const [from, to] = [wallClock(startAt, timeZone), wallClock(endAt, timeZone)];
  const daysLater = daysBetween(from.date, to.date);
  const sameHalfOfDay = daysLater === 0 && from.time < '12:00' === to.time < '12:00';
  const start = formatInstant(startAt, timeZone, 'time', locale);
  const end = formatInstant(endAt, timeZone, 'time', locale);
  const daySuffix = daysLater > 0 ? ` +${daysLater}` : '';
  // The zone name comes last, because "CST +1" reads as a UTC offset.
  const zoneSuffix = formatInstant(endAt, timeZone, endStyle, locale).slice(end.length);
  return `${sameHalfOfDay ? start.replace(/\D+$/, '') : start} – ${end}${daySuffix}${zoneSuffix}`;
}

/** "Fri, Jan 8 · 9:00 AM – 5:00 PM" */
export const formatSchedule = (range: TimeRange, timeZone: string, locale: Locale): string =>
  `${formatInstant(range.startAt, timeZone, 'day', locale)} · ${formatTimeRange(range, timeZone, locale)}`;

export const formatMoney = (cents: number, locale: Locale): string =>
  formatNumber(cents / 100, 'money', locale);

/** Leaves out ".00", and only that. */
export const formatShortMoney = (cents: number, locale: Locale): string =>
  formatNumber(cents / 100, cents % 100 === 0 ? 'wholeMoney' : 'money', locale);

export const formatCount = (count: number, locale: Locale): string => formatNumber(count, 'count', locale);

export const formatKm = (km: number, locale: Locale): string =>
  `${formatNumber(km, 'tenths', locale)}\u00a0km`;

export const formatMetres = (metres: number, locale: Locale): string =>
  metres < 1000 ? `${Math.round(metres)}\u00a0m` : formatKm(metres / 1000, locale);

/** "7 h 30 min", which reads the same in both languages. */
export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h\u00a0${minutes}\u00a0min`;
}

/** Spanish writes days and months in lower case, which looks wrong at the start of a line. */
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "0:27", "14:05" or "3:24:02". */
export function formatCountdown(totalSeconds: number): string {
  const twoDigits = (count: number): string => String(Math.floor(count) % 60).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${lead}:${twoDigits(totalSeconds)}`;
}
