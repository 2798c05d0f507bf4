import type { shift as english } from '../en/shift';
import type { Translation } from '../translation';

export const shift: Translation<typeof english> = {
  title: 'Turno',
  otherDays: 'Más días aquí',
  availability: {
    spots: { one: 'Queda 1', other: '%{count} lugares' },
    booked: 'Reservado',
    full: 'Lleno',
    cancelled: 'Cancelado',
    unavailable: 'Cerrado',
  },
  pay: {
    title: 'Ganancia estimada',
    formulaWithBreak: '%{duration} − %{breakDuration} de descanso = %{paidDuration}\u00a0×\u00a0%{rate}/h',
    formulaWithoutBreak: '%{paidDuration} × %{rate}/h, sin descanso',
  },
  facts: {
    checkInOpens: 'Marca entrada desde %{time}',
    dressCode: 'Código de vestimenta',
    noDressCode: 'No necesitas ropa especial',
    instructions: 'Instrucciones',
    anyTier: 'Abierto a todos los niveles',
    minTier: 'Nivel mínimo: %{tier}',
    verified: 'Tienes este puesto verificado',
    notVerified: 'Aún no tienes este puesto verificado',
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
  },
};
