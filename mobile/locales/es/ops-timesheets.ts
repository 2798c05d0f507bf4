import type { opsTimesheets as english } from '../en/ops-timesheets';
import type { Translation } from '../translation';

export const opsTimesheets: Translation<typeof english> = {
  waitingCount: '%{formattedCount} por resolver',
  tab: { waiting: 'En espera', settled: 'Resueltos' },
  empty: {
    waiting: {
      title: 'Todo al día',
      body: 'Los registros aparecen aquí cuando alguien marca salida o no marca entrada.',
      action: 'Ver registros resueltos',
    },
    settled: {
      title: 'Aún no hay nada resuelto',
      body: 'Aquí se guardan las horas aprobadas y las ausencias.',
      action: 'Ver registros en espera',
    },
  },
  noSelection: { title: 'Elige un registro', body: 'Aquí verás sus horas, su pago y su historial.' },
  flag: {
    never_checked_in: 'No marcó entrada',
    late: '%{lateDuration} tarde',
    past_end: '%{extraDuration} después del horario',
    auto_submitted: 'Envío automático',
    overdue: 'Más de 24 h en espera',
  },
  noFlags: 'Sin alertas',
  distance: 'Distancia al sitio',
  recordedByOps: 'Registro manual',
  open: 'Ver registro de horas',
  openShift: 'Ver turno',
  reason: 'Motivo',
  approval: {
    hours: 'Horas a pagar',
    hoursHint: 'Hasta 24 horas, como 7:30, 7.5 o 450 min',
    addExtraTime: 'Sumar %{duration} después del horario',
    reasonHint: 'Obligatorio para pagar menos del tiempo marcado. La persona lo verá.',
    rating: 'Califica su trabajo',
    action: 'Aprobar',
    actionWithAmount: 'Aprobar · %{amount}',
    success: 'Aprobaste %{duration} para %{name}.',
  },
  bulk: {
    action: 'Aprobar %{count} sin alertas',
    title: 'Aprobar en grupo',
    subtitle: 'Se paga el tiempo marcado.',
    rating: 'Una calificación para todos',
    confirm: { one: 'Aprobar 1 registro', other: 'Aprobar %{count} registros' },
    emptySelection: 'Elige al menos uno.',
    success: { one: '1 registro aprobado.', other: '%{count} registros aprobados.' },
    skipped: { one: 'Se omitió 1: %{causes}', other: 'Se omitieron %{count}: %{causes}' },
  },
  noShow: {
    action: 'Marcar ausencia',
    title: '¿Marcar la ausencia de %{name}?',
    consequence:
      'No cobra este turno y pierde %{points} puntos de confiabilidad. Le avisamos y puede pedir una revisión.',
    hasCheckIn: 'Esta persona sí marcó entrada. Continúa solo si no trabajó.',
    confirm: 'Sí, marcar ausencia',
    success: 'Se marcó la ausencia de %{name}.',
  },
  record: {
    action: 'Registrar asistencia',
    checkOutAction: 'Registrar salida',
    subtitle: '%{name} · hora local del sitio',
    reasonHint: 'La persona verá las horas y tu motivo.',
    checkIn: 'Hora de entrada',
    checkOut: 'Hora de salida',
    reasonExample: 'Se quedó sin batería',
    confirm: 'Guardar asistencia',
    success: 'Se registró la asistencia de %{name}.',
  },
};
