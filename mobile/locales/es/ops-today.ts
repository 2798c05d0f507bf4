import type { opsToday as english } from '../en/ops-today';
import type { Translation } from '../translation';

export const opsToday: Translation<typeof english> = {
  firstSiteHint: 'Luego podrás publicar turnos ahí',
  rightNow: 'En este momento',
  inProgressCount: { one: '1 turno en curso', other: '%{formattedCount} turnos en curso' },
  unfilledCount: {
    zero: 'Ningún lugar sin cubrir',
    one: '1 lugar sin cubrir',
    other: '%{formattedCount} lugares sin cubrir',
  },
  unfilledWindow: 'En las próximas %{hours} horas',
  upcoming: 'Próximos',
  waiting: {
    title: 'Pendientes',
    OpsVerify: 'Verificaciones',
    OpsTimesheets: 'Registros de horas',
    OpsReviews: 'Revisiones',
    OpsPayouts: 'Pagos fallidos',
  },
  attendance: {
    title: 'Asistencia',
    emptyBody: 'Esta lista se actualiza sola cuando empiezan los turnos y el personal marca entrada.',
    checked_in: {
      label: 'En turno',
      description: 'Marcaron entrada y aún no marcan salida.',
      empty: 'Nadie está en turno',
    },
    late: {
      label: 'Tarde',
      description: 'No han marcado entrada y su turno empezó hace menos de 30 minutos.',
      empty: 'Nadie va tarde',
    },
    missing: {
      label: 'Sin llegar',
      description: 'Sin entrada 30 minutos después del inicio. Al terminar el turno, pasan a Horas.',
      empty: 'No falta nadie',
    },
  },
};
