import type { opsWorkers as english } from '../en/ops-workers';
import type { Translation } from '../translation';

export const opsWorkers: Translation<typeof english> = {
  subtitle: 'Puestos, turnos y confiabilidad',
  searchLabel: 'Nombre, correo o teléfono',
  empty: { title: 'Aún no hay personal', body: 'Cada persona aparece aquí en cuanto completa su perfil.' },
  noMatches: {
    title: 'Nadie coincide con esa búsqueda',
    body: 'Prueba con parte del nombre o los últimos dígitos del teléfono.',
    action: 'Borrar búsqueda',
  },
  noSelection: {
    title: 'Elige a una persona',
    body: 'Aquí verás sus puestos, turnos, historial y confiabilidad.',
  },
  detailTitle: 'Ficha de personal',
  reliability: 'Confiabilidad %{reliability}',
  language: { en: 'Prefiere inglés', es: 'Prefiere español' },
  radius: 'Viaja hasta %{km} km',
  payoutEmail: 'Correo para pagos',
  deletionPending: 'Esta persona pidió borrar sus datos, así que no puede reservar turnos.',
  anonymised: 'Sus datos personales se borraron a petición suya.',
  section: { roles: 'Puestos', bookings: 'Turnos', history: 'Historial', ledger: 'Puntos' },
  noRoles: 'Aún no ha solicitado ningún puesto.',
  noLedgerEntries: 'Su confiabilidad aún no ha cambiado.',
  bookings: {
    upcoming: { title: 'Próximos', empty: 'No tiene reservas.' },
    past: { title: 'Anteriores', empty: 'No tiene turnos anteriores.' },
  },
  revoke: {
    action: 'Retirar',
    title: '¿Retirar el puesto de %{role}?',
    consequence:
      'Sus próximos turnos en este puesto se cancelan sin penalización y esos lugares quedan libres.',
    reasonLabel: 'Motivo (la persona lo verá)',
    confirm: 'Retirar puesto',
    success: 'Puesto retirado',
  },
};
