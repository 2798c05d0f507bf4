import type { shift as english } from '../en/shift';
import type { Translation } from '../translation';

export const shift: Translation<typeof english> = {
  title: 'Turno',
  otherDays: 'Más días aquí',
  availability: {
    spots: { one: 'Último lugar', other: '%{count} lugares' },
    booked: 'Reservado',
    full: 'Lleno',
    cancelled: 'Cancelado',
    unavailable: 'Ya no está disponible',
  },
  pay: {
    title: 'Ganancia estimada',
    formulaWithBreak: '%{duration} − %{breakDuration} de descanso = %{paidDuration}\u00a0×\u00a0%{rate}/h',
    formulaWithoutBreak: '%{paidDuration} × %{rate}/h, sin descanso',
  },
  facts: {
    checkInOpens: 'Puedes marcar entrada desde: %{time}',
    dressCode: 'Código de vestimenta',
    noDressCode: 'No necesitas ropa especial',
    instructions: 'Instrucciones',
    anyTier: 'Abierto a todos los niveles',
    minTier: 'Nivel mínimo: %{tier}',
    verified: 'Ya tienes la verificación de este puesto',
    notVerified: 'Aún no tienes la verificación de este puesto',
  },
  share: {
    action: 'Compartir este turno',
    message: '%{role} en %{site} (%{schedule}). Gana %{pay} con Relevo.',
    copied: 'Enlace copiado',
    failed: 'No pudimos compartir el enlace. Aquí lo tienes: %{url}',
  },
  notFound: {
    title: 'No encontramos este turno',
    body: 'Puede que el enlace esté incompleto. Pídelo de nuevo o mira qué más hay cerca de ti.',
    action: 'Ver turnos',
  },
};
