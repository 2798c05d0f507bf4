import type { opsReviews as english } from '../en/ops-reviews';
import type { Translation } from '../translation';

export const opsReviews: Translation<typeof english> = {
  pendingCount: { one: '1 espera respuesta', other: '%{formattedCount} esperan respuesta' },
  tab: { pending: 'En espera', answered: 'Respondidas' },
  empty: {
    pending: {
      title: 'No hay revisiones en espera',
      body: 'Aquí llegan los reclamos por horas, penalizaciones y problemas al marcar entrada.',
      action: 'Ver revisiones respondidas',
    },
    answered: {
      title: 'Aún no hay respuestas',
      body: 'Cada revisión respondida queda aquí con su resultado.',
      action: 'Ver revisiones en espera',
    },
  },
  noSelection: { title: 'Elige una revisión', body: 'Verás la solicitud junto a lo que quedó registrado.' },
  detailTitle: 'Revisión',
  bookingStatus: 'Reserva',
  penalty: 'Penalización',
  credited: 'Total aprobado',
  answerLabel: 'Tu respuesta para la persona',
  answerSent: 'Respuesta enviada',
  uphold: {
    action: 'Aceptar',
    title: '¿Aceptar esta revisión?',
    withPay: 'El monto agregado se incluirá en su próximo pago.',
    penaltyOnly: 'Se anula la penalización. No se agrega pago.',
    noRemedy: 'Solo se envía tu respuesta. Anota la asistencia desde el registro de horas.',
    addPay: 'Pagar este turno',
    hoursLabel: 'Total de horas a pagar',
    confirm: 'Aceptar revisión',
  },
  decline: {
    action: 'Rechazar',
    title: '¿Rechazar esta revisión?',
    consequence: 'Su pago y su confiabilidad no cambian. No podrá volver a pedir esta revisión.',
    confirm: 'Rechazar revisión',
  },
};
