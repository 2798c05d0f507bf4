import { formatDuration, formatMoney } from '../format';
import { appLink } from '../links';
import { REVIEW_WINDOW_DAYS } from '../reviews/types';
import { describeReason, describeShift, type NoticeTemplates } from './template';

export const ATTENDANCE_TEMPLATES = {
  reminder_day: ({ bookingId, shift, freeCancel }) => ({
    title: { en: 'Your shift is coming up', es: 'Tu turno se acerca' },
    lines: [
      ...describeShift(shift),
      freeCancel
        ? {
            en: "Can't make it? This shift changed, so you can cancel with no penalty.",
            es: '¿No puedes ir? Este turno cambió, así que puedes cancelar sin penalización.',
          }
        : {
            en: "Can't make it? Cancelling is free until 24 hours before the start.",
            es: '¿No puedes ir? Cancelar es gratis hasta 24 horas antes del inicio.',
          },
    ],
    link: appLink('booking', bookingId),
  }),

  reminder_soon: ({ bookingId, shift }) => ({
    title: { en: 'Your shift starts soon', es: 'Tu turno empieza pronto' },
    lines: [
      ...describeShift(shift),
      {
        en: 'Check in at the site, from 15 minutes before the start.',
        es: 'Marca entrada en el sitio, desde 15 minutos antes del inicio.',
      },
    ],
    link: appLink('booking', bookingId),
  }),

  attendance_recorded: ({ bookingId, shift, reason }) => ({
    title: { en: 'We recorded your attendance', es: 'Registramos tu asistencia' },
    lines: [...describeShift(shift), describeReason(reason)],
    link: appLink('booking', bookingId),
  }),

  hours_approved: ({ bookingId, shift, minutes, payCents, reason }) => ({
    title: {
      en: `Hours approved: ${formatMoney(payCents, 'en')}`,
      es: `Horas aprobadas: ${formatMoney(payCents, 'es')}`,
    },
    lines: [
      ...describeShift(shift),
      {
        en: `Approved time: ${formatDuration(minutes)}.`,
        es: `Tiempo aprobado: ${formatDuration(minutes)}.`,
      },
      reason ? describeReason(reason) : null,
    ],
    link: appLink('booking', bookingId),
  }),

  no_show: ({ bookingId, shift }) => ({
    title: { en: 'You were marked as a no-show', es: 'Se registró una ausencia' },
    lines: [
      ...describeShift(shift),
      {
        en: `This lowers your reliability. If it's a mistake, ask for a review within ${REVIEW_WINDOW_DAYS} days.`,
        es: `Esto baja tu confiabilidad. Si es un error, tienes ${REVIEW_WINDOW_DAYS} días para pedir una revisión.`,
      },
    ],
    link: appLink('booking', bookingId),
  }),

  review_answered: ({ bookingId, shift, upheld, answer }) => ({
    title: upheld
      ? { en: 'Your review was accepted', es: 'Aceptamos tu solicitud de revisión' }
      : { en: 'Your review was not accepted', es: 'No aceptamos tu solicitud de revisión' },
    lines: [...describeShift(shift), { en: `Our answer: ${answer}`, es: `Nuestra respuesta: ${answer}` }],
    link: appLink('booking', bookingId),
  }),
} satisfies Partial<NoticeTemplates>;
