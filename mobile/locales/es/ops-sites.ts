import type { opsSites as english } from '../en/ops-sites';
import type { Translation } from '../translation';

export const opsSites: Translation<typeof english> = {
  site: 'Sitio',
  subtitle: 'Dónde se trabaja',
  add: 'Agregar sitio',
  addShort: 'Agregar',
  choose: 'Elige un sitio',
  search: 'Busca nombre o dirección',
  active: 'Activos',
  archived: 'Archivados',
  area: 'Zona',
  checkInPoint: 'Punto para marcar entrada',
  localTime: 'Hora en el sitio',
  instructions: 'Cómo entrar',
  postHere: 'Publicar un turno aquí',
  restore: 'Restaurar sitio',
  archivedNotice: 'Este sitio está archivado. Restáuralo para publicar turnos nuevos aquí.',
  archive: {
    action: 'Archivar',
    title: '¿Archivar este sitio?',
    consequence:
      'No se podrán publicar turnos nuevos aquí hasta que lo restaures. Los ya publicados siguen en pie.',
  },
  empty: {
    noSites: {
      title: 'Agrega tu primer sitio',
      body: 'Cada turno ocurre en un sitio, donde el personal marca entrada.',
    },
    noMatch: { title: 'Ningún sitio coincide', body: 'Prueba con parte del nombre, la calle o la zona.' },
    noArchived: {
      title: 'No hay sitios archivados',
      body: 'Archiva un sitio cuando dejes de publicar ahí. Puedes restaurarlo después.',
    },
    noSelection: { title: 'Elige un sitio', body: 'Aquí verás su mapa y sus datos.' },
  },
  form: {
    editTitle: 'Editar sitio',
    moveNotice:
      'Si cambias la dirección o la ubicación, los turnos futuros se mueven. Quienes reservaron reciben un aviso y pueden cancelar sin penalización.',
    name: 'Nombre del sitio',
    address: 'Dirección',
    areaPlaceholder: 'Barrio, ciudad',
    location: 'Ubicación',
    locationPlaceholder: 'Coordenadas o código postal',
    locationHint: 'Pega "latitud, longitud" desde un mapa. La entrada se marca a 500 m o menos.',
    locationAccuracy: 'Tu ubicación, con una precisión de unos %{distance}.',
    postcodeWarning:
      'Es el centro del código postal. Si la puerta queda a más de 500 m, no se podrá marcar entrada ahí. Usa coordenadas exactas si puedes.',
    unknownPostcode: 'No encontramos ese código postal. Revísalo o pega las coordenadas.',
    useMyLocation: 'Usar mi ubicación',
    locationDenied:
      'Relevo no tiene permiso para usar tu ubicación. Actívalo en los ajustes o pega las coordenadas.',
    locationUnavailable: 'No pudimos encontrar tu ubicación. Inténtalo de nuevo o pega las coordenadas.',
    instructions: 'Cómo entrar (opcional)',
    instructionsPlaceholder: 'Entrada, estacionamiento, por quién preguntar',
    save: 'Guardar sitio',
    saved: 'Sitio guardado',
  },
};
