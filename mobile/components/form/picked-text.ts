import { isCalendarDate } from '@relevo/domain/calendar-date';
import { capitalised, formatDate, formatInstant } from '@relevo/domain/format';
import type { Locale } from '@relevo/domain/wording';
import type { PickerProps } from './field-binding';

/** A picker's value in the app's language. Only a far-off date needs its year. */
export function pickedText({ mode, value, openAt }: PickerProps, locale: Locale): string {
  if (mode === 'time') return value && formatInstant(`2000-01-01T${value}:00Z`, 'UTC', 'time', locale);
  return isCalendarDate(value) ? capitalised(formatDate(value, openAt ? 'full' : 'day', locale)) : value;
}
