import type { notices as english } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof english> = {
  all: 'Todas',
  unread: 'Sin leer',
  unreadMarker: 'Aún sin leer',
  markAllRead: 'Marcar leídas',
  open: 'Abrir',
  empty: {
    title: 'Aún no tienes notificaciones',
    body: 'Aquí te avisaremos sobre tus reservas, tus puestos y tus pagos.',
  },
  noUnread: {
    title: 'Estás al día',
    body: 'Ya leíste todas tus notificaciones.',
    action: 'Ver todas',
  },
};
