import type { Booking } from '@relevo/domain/api/booking';
import { formatMoney } from '@relevo/domain/format';
import { appLink } from '@relevo/domain/links';
import { ROLES } from '@relevo/domain/roles';
import { epochMs } from '@relevo/domain/time';
import type { Locale, Wording } from '@relevo/domain/wording';
import { createEvent } from 'ics';

const MAX_LINE_OCTETS = 75;

const LABELS = {
  pay: { en: 'Estimated earnings before taxes', es: 'Ganancia estimada antes de impuestos' },
  dressCode: { en: 'Dress code', es: 'Vestimenta' },
} satisfies Record<string, Wording>;

/** `ics` escapes LF and CRLF only, and some calendar parsers also end a line at these characters. */
const normalizeLineBreaks = (text: string): string => text.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n');

function foldLine(line: string): string {
  let foldedLine = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = Buffer.byteLength(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += '\r\n ';
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine;
}

/** `ics` folds at 75 characters, but the limit in RFC 5545 is 75 octets, which accented text exceeds. */
function refoldLines(content: string): string {
  const lines = content.replaceAll('\r\n\t', '').split('\r\n');
  return lines.map(foldLine).join('\r\n');
}

function formatDescription({ id, shift }: Booking, locale: Locale, publicUrl: string | undefined): string {
  const lines = [`${LABELS.pay[locale]}: ${formatMoney(shift.estimatedCents, locale)}`];
  if (shift.dressCode) lines.push(`${LABELS.dressCode[locale]}: ${shift.dressCode}`);
  if (shift.site.instructions) lines.push(shift.site.instructions);
  if (shift.instructions) lines.push(shift.instructions);
  if (publicUrl) lines.push(publicUrl + appLink('booking', id));
  return lines.join('\n');
}

export function createCalendarFile(booking: Booking, locale: Locale, publicUrl: string | undefined): string {
  const { shift } = booking;
  const { error, value } = createEvent({
    productId: '-//Relevo//Shifts//EN',
    // With a stable UID and an increasing SEQUENCE, importing again updates the event instead of duplicating it.
    uid: `${booking.id}@relevo`,
    sequence: shift.version,
    status: booking.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    start: epochMs(shift.startAt),
    end: epochMs(shift.endAt),
    title: normalizeLineBreaks(`${ROLES[shift.roleId].name[locale]} · ${shift.site.name}`),
    location: normalizeLineBreaks(shift.site.address),
    description: normalizeLineBreaks(formatDescription(booking, locale, publicUrl)),
    geo: { lat: shift.site.lat, lon: shift.site.lng },
  });
  if (!value) throw new Error(`createEvent failed for booking ${booking.id}`, { cause: error });
  return refoldLines(value);
}
