import { formatMoney, formatSchedule } from '../format';
import { appLink } from '../links';
import type { ShiftChange } from '../notice-events';
import { ROLES } from '../roles';
import type { ShiftLabel } from '../shift-label';
import type { Locale, Wording } from '../wording';
import { describeReason, describeShift, type NoticeTemplates } from './template';

const describeEstimate = (estimatedCents: number): Wording => ({
  en: `Estimated earnings: ${formatMoney(estimatedCents, 'en')} before taxes.`,
  es: `Ganancia estimada: ${formatMoney(estimatedCents, 'es')} antes de impuestos.`,
});

function describeChange(change: ShiftChange, before: ShiftLabel): Wording {
  const formatOldSchedule = (locale: Locale): string => formatSchedule(before, before.timeZone, locale);
  const oldRoleName = ROLES[before.roleId].name;
  switch (change) {
    case 'time':
      return {
        en: `The time changed (was ${formatOldSchedule('en')}).`,
        es: `Cambió el horario (antes: ${formatOldSchedule('es')}).`,
      };
    case 'site':
      return {
        en: `The site changed (was ${before.siteName}). Check the address.`,
        es: `Cambió el sitio (antes: ${before.siteName}). Revisa la dirección.`,
      };
    case 'role':
      return {
        en: `The role changed (was ${oldRoleName.en}).`,
        es: `Cambió el puesto (antes: ${oldRoleName.es}).`,
      };
    case 'rate':
      return { en: 'The hourly rate went up.', es: 'Subió el pago por hora.' };
    case 'break':
      return { en: 'The break changed.', es: 'Cambió el descanso.' };
    case 'dress_code':
      return { en: 'The dress code changed.', es: 'Cambió el código de vestimenta.' };
    case 'instructions':
      return { en: 'The instructions changed.', es: 'Cambiaron las instrucciones.' };
  }
}

export const BOOKING_TEMPLATES = {
  booked: ({ bookingId, shift, estimatedCents }) => ({
    title: { en: "You're booked", es: 'Tu turno está reservado' },
    lines: [...describeShift(shift), describeEstimate(estimatedCents)],
    link: appLink('booking', bookingId),
  }),

  waitlist_booked: ({ bookingId, shift, estimatedCents }) => ({
    title: { en: "A spot opened, and it's yours", es: 'Se liberó un lugar y es tuyo' },
    lines: [
      ...describeShift(shift),
      { en: 'We booked you from the waitlist.', es: 'Te lo reservamos desde la lista de espera.' },
      describeEstimate(estimatedCents),
    ],
    link: appLink('booking', bookingId),
  }),

  waitlist_spot_open: ({ shift }) => ({
    title: { en: 'A spot just opened', es: 'Se acaba de liberar un lugar' },
    lines: [
      ...describeShift(shift),
      { en: 'The first person to book gets it.', es: 'Es para la primera persona que lo reserve.' },
    ],
    link: appLink('shift', shift.shiftId),
  }),

  new_shifts: ({ count, first }) => {
    if (count === 1) {
      return {
        title: { en: 'A new shift near you', es: 'Un turno nuevo cerca de ti' },
        lines: describeShift(first),
        link: appLink('shift', first.shiftId),
      };
    }
    return {
      title: { en: `${count} new shifts near you`, es: `${count} turnos nuevos cerca de ti` },
      lines: [...describeShift(first), { en: `And ${count - 1} more.`, es: `Y ${count - 1} más.` }],
      link: appLink('feed'),
    };
  },

  shift_changed: ({ bookingId, shift, before, changes, freeCancel }) => ({
    title: { en: 'Your shift changed', es: 'Tu turno cambió' },
    lines: [
      ...describeShift(shift),
      ...changes.map((change) => describeChange(change, before)),
      freeCancel
        ? {
            en: 'If it no longer works for you, you can cancel with no penalty.',
            es: 'Si ya no te conviene, puedes cancelar sin penalización.',
          }
        : null,
    ],
    link: appLink('booking', bookingId),
  }),

  shift_cancelled: ({ bookingId, shift, reason }) => ({
    title: { en: 'Your shift was cancelled', es: 'Tu turno fue cancelado' },
    lines: [
      ...describeShift(shift),
      describeReason(reason),
      { en: "This doesn't affect your reliability.", es: 'Esto no afecta tu confiabilidad.' },
    ],
    link: appLink('booking', bookingId),
  }),

  shift_message: ({ bookingId, shift, message }) => ({
    title: { en: 'A message about your shift', es: 'Un mensaje sobre tu turno' },
    lines: [{ en: `“${message}”`, es: `“${message}”` }, ...describeShift(shift)],
    link: appLink('booking', bookingId),
  }),
} satisfies Partial<NoticeTemplates>;
