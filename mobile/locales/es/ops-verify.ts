import type { opsVerify as english } from '../en/ops-verify';
import type { Translation } from '../translation';

export const opsVerify: Translation<typeof english> = {
  subtitle: 'Solicitudes, las más antiguas primero',
  documentCount: {
    zero: 'Sin documentos',
    one: '1 documento',
    other: '%{count} documentos',
  },
  empty: {
    title: 'No hay solicitudes en espera',
    body: 'Las nuevas aparecen aquí en cuanto alguien las envía.',
    action: 'Ver todo el personal',
  },
  noSelection: {
    title: 'Elige una solicitud',
    body: 'Aquí verás sus respuestas y documentos.',
    action: 'Abrir la más antigua',
  },
  born: 'Nació el',
  birthDateWithAge: '%{birthDate} (%{age} años)',
  town: 'Vive en',
  verifiedRoles: 'Puestos verificados',
  noVerifiedRoles: 'Ninguno aún',
  approve: 'Aprobar',
  reject: 'Rechazar',
  rejectDialog: {
    title: '¿Rechazar esta solicitud?',
    body: '%{name} leerá tu motivo y podrá enviar la solicitud de nuevo, así que dile qué debe corregir.',
    reason: 'Motivo',
    confirm: 'Rechazar solicitud',
  },
  decided: {
    approved: '%{name} ya tiene la verificación de %{role}.',
    rejected: 'Solicitud rechazada. Le enviamos el motivo a %{name}.',
  },
};
