import { formatMoney } from '../format';
import { appLink } from '../links';
import { meetsTier, TIER_NAMES } from '../reputation';
import { ROLES } from '../roles';
import type { Wording } from '../wording';
import { describeReason, type NoticeTemplates } from './template';

function describeCancelledBookings(bookingCount: number): Wording | null {
  if (bookingCount === 0) return null;
  if (bookingCount === 1) {
    return {
      en: 'Your upcoming shift in this role was cancelled, with no penalty.',
      es: 'Tu próximo turno en este puesto se canceló, sin penalización.',
    };
  }
  return {
    en: `Your ${bookingCount} upcoming shifts in this role were cancelled, with no penalty.`,
    es: `Tus ${bookingCount} próximos turnos en este puesto se cancelaron, sin penalización.`,
  };
}

export const ACCOUNT_TEMPLATES = {
  verification_approved: ({ roleId }) => ({
    title: {
      en: `You're verified: ${ROLES[roleId].name.en}`,
      es: `Verificación aprobada: ${ROLES[roleId].name.es}`,
    },
    lines: [{ en: 'You can now book shifts in this role.', es: 'Ya puedes reservar turnos en este puesto.' }],
    link: appLink('feed'),
  }),

  verification_rejected: ({ roleId, reason }) => ({
    title: {
      en: `Request not approved: ${ROLES[roleId].name.en}`,
      es: `Solicitud no aprobada: ${ROLES[roleId].name.es}`,
    },
    lines: [describeReason(reason), { en: 'You can send it again.', es: 'Puedes enviarla de nuevo.' }],
    link: `${appLink('roles')}/${roleId}`,
  }),

  role_revoked: ({ roleId, reason, cancelledBookings }) => ({
    title: { en: `Role removed: ${ROLES[roleId].name.en}`, es: `Puesto retirado: ${ROLES[roleId].name.es}` },
    lines: [describeReason(reason), describeCancelledBookings(cancelledBookings)],
    link: `${appLink('roles')}/${roleId}`,
  }),

  payout_email_changed: () => ({
    title: { en: 'Your payout e-mail was changed', es: 'Tu correo para pagos cambió' },
    lines: [
      {
        en: "Your Relevo pay now goes to a different e-mail. If you didn't do this, change it in Settings right away.",
        es: 'Tus pagos de Relevo ahora van a otro correo. Si no fuiste tú, cámbialo ya en Ajustes.',
      },
    ],
    link: appLink('settings'),
  }),

  tier_changed: ({ from, to }) => ({
    title: { en: `Your tier is now ${TIER_NAMES[to].en}`, es: `Tu nivel ahora es ${TIER_NAMES[to].es}` },
    lines: [
      meetsTier(to, from)
        ? {
            en: `Nice work! You can now book shifts reserved for ${TIER_NAMES[to].en} workers.`,
            es: `¡Buen trabajo! Ya puedes reservar turnos exclusivos del nivel ${TIER_NAMES[to].es}.`,
          }
        : {
            en: 'You keep the shifts you already booked. Your profile shows how to move back up.',
            es: 'Conservas los turnos que ya reservaste. En tu perfil puedes ver cómo volver a subir.',
          },
    ],
    link: appLink('profile'),
  }),

  payout_paid: ({ payoutId, amountCents }) => ({
    title: {
      en: `You were paid ${formatMoney(amountCents, 'en')}`,
      es: `Te pagamos ${formatMoney(amountCents, 'es')}`,
    },
    lines: [{ en: 'See which shifts this payout covers.', es: 'Mira qué turnos incluye este pago.' }],
    link: appLink('payout', payoutId),
  }),

  payout_failed: ({ payoutId, amountCents }) => ({
    title: {
      en: `Your ${formatMoney(amountCents, 'en')} payout failed`,
      es: `No pudimos enviar tu pago de ${formatMoney(amountCents, 'es')}`,
    },
    lines: [
      {
        en: "The money is still yours. Check and save your payout e-mail, and we'll try again.",
        es: 'El dinero sigue siendo tuyo. Revisa y guarda tu correo para pagos para que lo intentemos de nuevo.',
      },
    ],
    link: appLink('payout', payoutId),
  }),
} satisfies Partial<NoticeTemplates>;
