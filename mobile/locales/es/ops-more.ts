import type { opsMore as english } from '../en/ops-more';
import type { Translation } from '../translation';

export const opsMore: Translation<typeof english> = {
  OpsPayouts: {
    description: 'Prepara, exporta y registra pagos',
    status: { one: '1 pago fallido', other: '%{formattedCount} pagos fallidos' },
  },
  OpsReviews: {
    description: 'Responde solicitudes del personal',
    status: { one: '1 espera respuesta', other: '%{formattedCount} esperan respuesta' },
  },
  OpsWorkers: {
    description: 'Puestos, historial y confiabilidad',
    status: { one: '1 persona', other: '%{formattedCount} personas' },
  },
  OpsSites: {
    description: 'Agrega, edita y archiva',
    status: { one: '1 sitio activo', other: '%{formattedCount} sitios activos' },
  },
  account: 'Tu cuenta',
  workerView: 'Cambiar a vista de trabajador',
  workerViewDescription: 'Busca y reserva tus propios turnos',
};
