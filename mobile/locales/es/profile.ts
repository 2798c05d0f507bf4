import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  setupTitle: 'Tu perfil',
  setupStep: 'Paso %{step} de %{stepCount}',
  settingsTitle: 'Ajustes',
  name: 'Nombre legal',
  namePlaceholder: 'Como en tu identificación',
  dob: 'Fecha de nacimiento',
  dobPlaceholder: 'Elige una fecha',
  postcode: 'Código postal de tu casa',
  radius: 'Radio de búsqueda',
  radiusValue: '%{radiusKm} km',
  radiusPreview: {
    needsPostcode: 'Escribe tu código postal para ver turnos.',
    loading: 'Contando turnos…',
    error: 'No pudimos contar los turnos de tu zona.',
    empty: 'Aún no hay turnos en este radio. Publicamos nuevos a diario.',
    rateRange: 'a %{rateRange}/h',
  },
  payoutEmail: 'Correo para pagos',
  payoutEmailHint: 'Enviamos tu pago a este correo.',
  shiftAlerts: 'Avisos de turnos nuevos',
  shiftAlertsHint: 'De turnos que te convienen. Uno por hora como máximo, nunca de noche.',
  saved: 'Guardamos tus ajustes.',
  payoutRetried: 'Listo. Enviaremos tu pago de nuevo.',
  codePrompt: {
    title: '¿Eres tú?',
    subtitle: 'Confírmalo para proteger tu pago.',
  },
};
