import type { reviews as english } from '../en/reviews';
import type { Translation } from '../translation';

export const reviews: Translation<typeof english> = {
  subject: {
    hours: {
      title: 'Revisión de horas',
      option: 'Mis horas están mal',
      hint: 'Dinos a qué hora empezaste y terminaste, y quién puede confirmarlo.',
    },
    penalty: {
      title: 'Revisión de penalización',
      option: 'La penalización no es justa',
      hint: 'Dinos por qué no pudiste ir. Si trabajaste, dinos tu horario.',
    },
    check_in: {
      title: 'Revisión de entrada',
      option: 'No pude marcar entrada',
      hint: 'Dinos a qué hora llegaste y te fuiste, y qué mostró la app.',
    },
  },
  status: { pending: 'En revisión', upheld: 'Aceptada', declined: 'No aceptada' },
  answerTitle: 'Nuestra respuesta',
  pendingHint: 'Alguien de nuestro equipo la leerá. Te avisaremos cuando responda.',
  remedy: { reliability: 'Confiabilidad recuperada', pay: 'Pago agregado (%{duration})' },
  request: {
    title: 'Pedir una revisión',
    another: 'Pedir otra revisión',
    menuHint: 'Una persona verá tu caso',
    subjectLabel: '¿Qué debemos revisar?',
    deadline: 'Hasta el %{deadline}',
    messageLabel: '¿Qué pasó?',
    submit: 'Enviar solicitud',
    note: 'Pedirla no baja tu pago ni tu confiabilidad.',
    sent: 'Recibimos tu solicitud.',
  },
  unavailable: {
    title: 'No queda nada por revisar',
    body: 'Tienes %{days} días para pedir, una sola vez, que revisemos tus horas, una penalización o una entrada fallida.',
  },
};
