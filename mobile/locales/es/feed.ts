import type { feed as english } from '../en/feed';
import type { Translation } from '../translation';

export const feed: Translation<typeof english> = {
  area: '%{town} · hasta %{radiusKm} km',
  today: 'Hoy',
  tomorrow: 'Mañana',
  allDays: { firstLine: 'Todos', secondLine: 'los días' },
  fitsWeek: 'Según mi semana',
  newShifts: { one: '1 turno nuevo', other: '%{count} turnos nuevos' },
  newBadge: 'Nuevo',
  overlap: 'Se cruza con tu turno en %{site}',
  filters: {
    title: 'Filtros',
    titleWithCount: 'Filtros · %{count}',
    industry: 'Sector',
    from: 'Desde',
    to: 'Hasta',
    anyDate: 'Cualquier día',
    reversedDates: 'No puede ser antes del primer día.',
    minRate: 'Pago mínimo por hora',
    anyRate: 'Cualquier pago',
    reset: 'Restablecer',
    apply: 'Ver turnos',
    applyWithCount: { one: 'Ver 1 turno', other: 'Ver %{count} turnos' },
  },
  empty: {
    title: 'Aún no hay turnos cerca de ti — publicamos turnos nuevos todos los días.',
    moreWithin: '%{count} más en un radio de %{radiusKm} km',
    noneWithin: 'Por ahora no hay ninguno para tus puestos en un radio de %{radiusKm} km.',
    widenRadius: 'Ampliar radio a %{radiusKm} km',
    changeArea: 'Cambiar mi zona',
    addRoles: 'Verifícate en más puestos',
  },
  noMatch: {
    title: 'Ningún turno coincide con tus filtros',
    body: {
      one: 'Hay otro turno disponible cerca de ti.',
      other: 'Hay otros %{count} turnos disponibles cerca de ti.',
    },
    clear: 'Quitar filtros',
  },
  verification: {
    none: {
      title: 'Verifícate para ver turnos',
      body: 'Elige los puestos en los que quieres trabajar. En cuanto aprobemos uno, podrás reservar sus turnos con un toque.',
      action: 'Elegir mis puestos',
    },
    pending: {
      title: 'Estamos revisando tu solicitud',
      body: 'Pendiente: %{roles}. Los turnos aparecerán aquí en cuanto la aprobemos.',
      action: 'Ver mis puestos',
    },
    rejected: {
      title: 'Tu solicitud necesita cambios',
      body: 'No pudimos aprobar: %{roles}. Mira el motivo y envíala de nuevo, o prueba con otro puesto.',
      action: 'Ver mis puestos',
    },
    suggestions: 'Los más buscados cerca de ti',
    nearby: {
      one: '1 turno cerca de ti, a %{rate}/h',
      other: '%{count} turnos cerca de ti, de hasta %{rate}/h',
    },
  },
  myWeek: {
    title: 'Mi semana',
    subtitle: 'Cuándo prefieres trabajar',
    instructions:
      'Toca los horarios que te convienen, o un título para marcar toda su fila o columna. Es solo una preferencia: puedes reservar cualquier turno.',
    filterHint: 'Ver solo turnos en estos horarios',
    saved: 'Guardamos tu semana.',
    notSet: 'Elige cuándo prefieres trabajar',
    anyTime: 'Cualquier día y hora',
    dayCount: { one: '1 día', other: '%{count} días' },
    part: { morning: 'Mañana', afternoon: 'Tarde', evening: 'Noche', night: 'Madrugada' },
    partPlural: { morning: 'mañanas', afternoon: 'tardes', evening: 'noches', night: 'madrugadas' },
    partHours: {
      morning: '5 a.m. –\n11 a.m.',
      afternoon: '11 a.m. –\n5 p.m.',
      evening: '5 p.m. –\n11 p.m.',
      night: '11 p.m. –\n5 a.m.',
    },
  },
};
