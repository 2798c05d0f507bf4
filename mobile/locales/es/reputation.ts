import type { reputation as english } from '../en/reputation';
import type { Translation } from '../translation';

export const reputation: Translation<typeof english> = {
  memberSince: 'Miembro desde %{month}',
  rating: 'Calificación',
  noRating: 'Sin calificar',
  shiftsDone: 'Turnos',
  reliability: 'Confiabilidad',
  nextTier: {
    title: 'Lo que necesitas para ser %{tier}',
    shiftsRemaining: { one: '1 turno más para ser %{tier}', other: '%{count} turnos más para ser %{tier}' },
    opens: {
      one: 'Con el nivel %{tier} tendrías 1 turno más en tu zona, a %{rate}/h',
      other: 'Con el nivel %{tier} tendrías %{count} turnos más en tu zona, de hasta %{rate}/h',
    },
    opensNone: 'Por ahora ningún turno cercano de tus puestos pide el nivel %{tier}',
    opensUnknown: 'Algunos turnos son exclusivos del nivel %{tier}',
  },
  topTier: {
    title: 'Estás en el nivel más alto',
    body: 'Para conservarlo, mantén al menos %{rating} de calificación y %{reliability} de confiabilidad.',
  },
  requirement: {
    completedCount: 'Turnos completados',
    ratingAvg: 'Calificación de %{required} o más',
    reliability: 'Confiabilidad de %{required} o más',
    progress: '%{current} de %{required}',
    met: 'Cumplido',
  },
  perks: {
    title: 'Tus beneficios',
    new: 'Reserva al instante en tus puestos verificados',
    trusted: 'Turnos exclusivos del nivel Confiable',
    top: 'Turnos exclusivos del nivel Estrella',
    unlocked: 'Desbloqueado',
    locked: 'Se desbloquea al llegar a %{tier}',
  },
  menu: {
    desk: 'Volver a operaciones',
    rolesVerified: { one: '1 verificado', other: '%{count} verificados' },
    rolesPending: { one: '1 pendiente', other: '%{count} pendientes' },
    rolesHint: 'Verifícate para reservar turnos',
    latestChange: '%{change} el %{date}',
    ledgerHint: 'Qué cambia tu puntaje',
    account: 'Cuenta',
    settingsHint: 'Tus datos, radio y avisos',
    dataUse: 'Cómo usamos tus datos',
    dataUseHint: 'Qué guardamos y quién lo ve',
    deletion: 'Solicitar eliminación de datos',
    deletionHint: 'Cierra tu cuenta',
    deletionPending: 'Tu solicitud está pendiente',
  },
  ledger: {
    title: 'Historial de confiabilidad',
    score: 'Tu confiabilidad, de 0 a 100',
    hint: 'Cancelar a 24 horas o menos del inicio cuenta como tarde. Si una penalización es un error, ábrela: tienes %{days} días para pedir una revisión.',
    rule: { completed: 'Cada turno', late_cancel: 'Cancelar tarde', no_show: 'Ausencia' },
    reason: {
      completed: 'Turno completado',
      late_cancel: 'Cancelación tardía',
      no_show: 'Ausencia',
      review_upheld: 'Penalización anulada',
    },
    unchanged: 'Igual',
    emptyTitle: 'Aún no hay cambios',
    emptyBody: 'Todos empiezan con %{reliability}. Completa un turno para subir.',
  },
};
