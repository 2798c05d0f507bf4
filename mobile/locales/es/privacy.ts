import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  deletion: {
    title: 'Eliminación de datos',
    immediately: 'De inmediato',
    gracePeriod: 'Durante %{days} días',
    onDate: 'El %{date}',
    request: 'Solicitar eliminación de datos',
    confirmTitle: '¿Eliminar tus datos?',
    confirmBody:
      'Tus próximos turnos se cancelan y tu sesión se cierra ahora. Tus datos se borran el %{date}.',
    confirm: 'Eliminar mis datos',
    cancel: 'Conservar mi cuenta',
    requested: 'Eliminación solicitada. Vuelve a iniciar sesión si cambias de opinión.',
  },
  effects: {
    bookings: {
      title: 'Se cancelan tus próximos turnos',
      detail: 'Tu confiabilidad no cambia. También sales de las listas de espera.',
    },
    sessions: { title: 'Se cierra tu sesión', detail: 'En este dispositivo y en todos los demás.' },
    withdrawal: {
      title: 'Puedes cambiar de opinión',
      detail: 'Inicia sesión y retira la solicitud. Los turnos cancelados no se recuperan.',
    },
    wages: {
      title: 'No pierdes tu pago',
      detail: 'Lo que te debamos irá a tu correo para pagos, aunque tu cuenta ya no exista.',
    },
    erasure: {
      title: 'Se borran tus datos personales',
      detail:
        'Tu nombre, contactos, fecha de nacimiento, código postal, documentos y mensajes. No se puede deshacer.',
    },
    retention: {
      title: 'Se conservan los registros de pago',
      detail: 'La ley los exige: las horas trabajadas y el monto, nombre y correo de cada pago.',
    },
  },
  pending: {
    title: 'Eliminación pendiente',
    body: 'Tus datos se borrarán el %{date}. No puedes reservar turnos a menos que retires la solicitud.',
    withdraw: 'Retirar solicitud',
    withdrawn: 'Solicitud retirada. Tu cuenta sigue activa.',
  },
  summary: {
    title: 'Tus datos sirven para darte turnos y pagarte',
    body: 'Relevo no tiene anuncios ni rastreadores. Nuestro equipo de operaciones puede ver tu perfil y tu trabajo. Otros trabajadores, nunca.',
  },
  sections: {
    profile: {
      title: 'Tu perfil',
      body: 'Con tu teléfono o correo inicias sesión. Tu nombre legal aparece en las listas de turno y en los pagos. Tu fecha de nacimiento confirma que tienes 18 años o más.',
    },
    location: {
      title: 'Tu ubicación',
      body: 'Buscamos turnos desde el centro de tu código postal, no desde tu dirección. Al marcar entrada leemos tu ubicación una vez, y nunca en segundo plano. Guardamos a qué distancia estabas del sitio y la precisión de la lectura, no dónde estabas. En el teléfono, los mapas son de Apple o Google.',
    },
    documents: {
      title: 'Tus documentos',
      body: 'Operaciones usa tus documentos y respuestas para verificarte en un puesto. Solo tú y operaciones pueden abrirlos, y registramos cuándo lo hace el equipo. A las fotos les quitamos los datos de ubicación.',
    },
    shifts: {
      title: 'Tu trabajo',
      body: 'Guardamos tus reservas, horas de entrada y salida, calificaciones y solicitudes de revisión. Tu calificación, confiabilidad y turnos completados fijan tu nivel automáticamente. Puedes pedir que una persona revise una penalización o tus horas.',
    },
    pay: {
      title: 'Tu pago',
      body: 'El servicio que envía tu dinero recibe tu correo para pagos y el monto, y puede recibir tu nombre. Nunca te pedimos números de cuenta ni de tarjeta.',
    },
    messages: {
      title: 'Mensajes que enviamos',
      body: 'Los códigos de acceso y los avisos sobre tus puestos, turnos y pagos pasan por nuestros servicios de correo, texto y notificaciones. Solo te escribimos al correo o teléfono con el que inicias sesión. Los avisos de turnos nuevos solo llegan si los activas.',
    },
    device: {
      title: 'En este dispositivo',
      body: 'Tu sesión, perfil, turnos recientes, ganancias y notificaciones se guardan aquí para que Relevo abra sin señal. Se borran al cerrar sesión.',
    },
    retention: {
      title: 'Cuánto tiempo los guardamos',
      body: 'Hasta que pidas eliminarlos. A los %{days} días de tu solicitud borramos tus datos personales. Los turnos pasados quedan sin tu nombre. El monto, nombre y correo de cada pago se conservan porque la ley exige esos registros.',
    },
  },
};
