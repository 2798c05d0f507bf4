import type { earnings as english } from '../en/earnings';
import type { Translation } from '../translation';

export const earnings: Translation<typeof english> = {
  paid: 'Pagado',
  pending: 'Pendiente',
  pendingHint: 'Horas por aprobar',
  approved: 'Aprobado',
  approvedHint: 'Aún sin pagar',
  negativeBalance: 'Se corrigió un turno que ya estaba pagado. Se restarán %{amount} de tu próximo pago.',
  byWeek: 'Por semana',
  weekAmount: 'Semana del %{date}: %{amount}',
  payouts: 'Pagos',
  fixEmail: 'Corregir correo',
  status: { queued: 'En cola', sent: 'Enviado', paid: 'Pagado', failed: 'Fallido' },
  empty: {
    title: 'Aún no hay pagos',
    body: 'Cuando se aprueben tus horas, verás el pago aquí en una hora o menos.',
  },
  payout: {
    title: 'Pago',
    email: 'Correo para pagos',
    createdAt: 'Creado',
    paidAt: 'Confirmado',
    reference: 'Referencia',
    shifts: 'Turnos de este pago',
    correction: 'Corrección · %{date}',
    statusHint: {
      queued: 'Este pago está por enviarse. No tienes que hacer nada.',
      sent: 'Tu dinero va en camino. Te avisaremos cuando se confirme.',
      paid: 'Este pago está confirmado.',
      failed:
        'Este dinero sigue siendo tuyo. Revisa tu correo para pagos y guárdalo para que lo intentemos de nuevo.',
    },
  },
};
