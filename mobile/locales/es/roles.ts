import type { roles as english } from '../en/roles';
import type { Translation } from '../translation';

export const roles: Translation<typeof english> = {
  status: {
    none: 'Sin verificar',
    pending: 'Pendiente',
    approved: 'Verificado',
    rejected: 'No aprobado',
  },
};
