import type { roles as english } from '../en/roles';
import type { Translation } from '../translation';

export const roles: Translation<typeof english> = {
  title: 'Mis puestos',
  setupTitle: 'Elige tus puestos',
  intro: 'Verifícate una vez en un puesto y reserva sus turnos con un toque.',
  searchArea: 'A %{radiusKm} km o menos de %{town}',
  openShiftCount: {
    one: '1 turno disponible',
    other: '%{count} turnos disponibles',
  },
  highestDemand: 'El más buscado: %{role}',
  nearbyShiftCount: {
    one: '1 turno cerca',
    other: '%{count} turnos cerca',
  },
  noNearbyShifts: 'Sin turnos cerca por ahora',
  upTo: 'hasta',
  browseShifts: 'Ver turnos',
  status: {
    none: 'Sin verificar',
    pending: 'Pendiente',
    approved: 'Verificado',
    rejected: 'No aprobado',
  },
  action: {
    none: 'Verifícate',
    pending: 'Ver solicitud',
    approved: 'Detalles',
    rejected: 'Ver motivo',
  },
  verificationTitle: 'Verificación',
  notFound: 'No encontramos ese puesto',
  requirements: 'Requisitos del puesto',
  experience: 'Experiencia',
  answerRequired: 'Elige sí o no.',
  submit: 'Enviar solicitud',
  resubmit: 'Enviar de nuevo',
  submitted: 'Solicitud enviada. Te avisaremos en cuanto la revisemos.',
  pending: {
    title: 'Estamos revisando tu solicitud',
    body: 'Te avisaremos en cuanto haya una decisión. Mientras tanto no puedes editar la solicitud.',
  },
  approved: {
    title: 'Tienes este puesto verificado',
    body: 'Ya puedes reservar sus turnos.',
  },
  rejected: {
    title: 'Por qué no se aprobó este puesto',
    documentsHint:
      'Esta solicitud reemplaza a la anterior, así que agrega todos los documentos que quieras mostrarnos.',
  },
  documents: {
    title: 'Documentos',
    required: 'Obligatorio',
    optional: 'Opcional',
    photoHint: 'Si tomas una foto, busca buena luz y que se vean las cuatro esquinas.',
    limits: 'Hasta 3 fotos o PDF, de 5 MB cada uno',
    preparing: 'Preparando tu documento…',
    source: {
      camera: 'Tomar foto',
      photoLibrary: 'Elegir foto',
      files: 'Subir PDF',
    },
    photoName: 'Foto %{photoNumber}',
    remove: 'Quitar %{fileName}',
    empty: 'No se agregaron documentos.',
    pickerFailed: 'No funcionó. Inténtalo de nuevo o agrega tu documento de otra forma.',
    cameraDenied: 'Para tomar una foto, permite que Relevo use tu cámara.',
    openSettings: 'Abrir ajustes',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    openPdf: 'Abrir PDF',
    openPdfHint: 'Léelo con una app de PDF de tu teléfono.',
  },
};
