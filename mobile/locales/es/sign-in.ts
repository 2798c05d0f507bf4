import type { signIn as english } from '../en/sign-in';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english> = {
  headline: 'Trabaja a tu ritmo.',
  headlineAccent: 'Conoce el pago antes.',
  nearby: 'Turnos cerca de ti, todos los días',
  oneTap: 'Reserva con un toque, sin solicitudes',
  paidSoon: 'Cobra poco después de trabajar',
  title: 'Inicia sesión o crea tu cuenta',
  method: 'Cómo recibir tu código',
  phone: 'Teléfono',
  email: 'Correo',
  phoneLabel: 'Número de celular',
  emailLabel: 'Correo electrónico',
  emailExample: 'nombre@ejemplo.com',
  noPassword: 'Te enviamos un código. Sin contraseña.',
  dataUse: 'Cómo usamos tus datos',
  codeTitle: 'Escribe tu código',
  checkEmail: 'Revisa tu correo',
  checkPhone: 'Revisa tus mensajes',
  sentTo: 'Enviamos un código a %{contact}.\nVence en 10 minutos.',
  codeLabel: 'Código de 6 dígitos',
  resend: 'Enviar otro código',
  resendIn: 'Puedes pedir otro código en %{time}',
  resent: 'Te enviamos otro código.',
  locked: 'Demasiados intentos. Inténtalo de nuevo en %{time}.',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Quitaremos tu información de este dispositivo. Para volver, inicia sesión con %{contact}.',
    revokeFailed:
      'No podemos conectar con Relevo para terminar tu sesión. Puedes borrar tus datos de este dispositivo, pero podría seguir recibiendo tus notificaciones.',
    localOnly: 'Salir de todos modos',
  },
};
