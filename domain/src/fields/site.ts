import type { Point } from '../geo';
import { accept, reject, type Checked } from './checked';
import { textRule } from './text';

export const validateSiteName = textRule({
  max: 100,
  required: { en: "Enter the site's name.", es: 'Escribe el nombre del sitio.' },
});

export const validateSiteAddress = textRule({
  max: 200,
  required: { en: 'Enter the street address.', es: 'Escribe la dirección.' },
});

export const validateAreaLabel = textRule({
  max: 100,
  required: { en: 'Enter the neighborhood or area.', es: 'Escribe el barrio o la zona.' },
});

/** Returns the canonical spelling of an IANA time zone name. */
export function validateTimeZone(input: string): Checked<string> {
  try {
    return accept(new Intl.DateTimeFormat('en-US', { timeZone: input.trim() }).resolvedOptions().timeZone);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return reject({
      en: 'Use a time zone name such as America/Chicago.',
      es: 'Usa un nombre de zona horaria como America/Chicago.',
    });
  }
}

const DEGREES = String.raw`([+-]?\d{1,3}[.,]\d+)\s*°?`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(?${DEGREES}\s*([NS])?[,;\s]+${DEGREES}\s*([EWO])?\)?$`);

/** A coarse bound, territories included, that detects swapped values and a missing minus sign. */
function isNearUnitedStates({ lat, lng }: Point): boolean {
  const isLongitudeInRange = (lng >= -180 && lng <= -64) || (lng >= 144 && lng <= 180);
  return lat >= -15 && lat <= 72 && isLongitudeInRange;
}

/** Parses decimal degrees as map apps copy them: "41.867, -87.639" or "41,867° N, 87,639° W". */
export function parseCoordinates(input: string): Checked<Point> {
  const match = COORDINATE_PAIR.exec(
    input
      .trim()
      .toUpperCase()
      .replace(/\u2212/g, '-'),
  );
  if (!match) {
    return reject({
      en: 'Enter a 5-digit ZIP code, or coordinates such as 41.8670, -87.6393.',
      es: 'Escribe un código postal de 5 dígitos, o coordenadas como 41.8670, -87.6393.',
    });
  }
  const [, latText = '', latHemisphere, lngText = '', lngHemisphere] = match;
  const lat = Number(latText.replace(',', '.'));
  const lng = Number(lngText.replace(',', '.'));
  const point = {
    lat: latHemisphere === 'S' ? -Math.abs(lat) : lat,
    // "O" abbreviates the Spanish "oeste".
    lng: lngHemisphere === 'W' || lngHemisphere === 'O' ? -Math.abs(lng) : lng,
  };
  if (isNearUnitedStates(point)) return accept(point);
  return reject({
    en: "That is outside the United States. Put the latitude first, and check the longitude's minus sign.",
    es: 'Eso queda fuera de Estados Unidos. Pon primero la latitud y revisa el signo menos de la longitud.',
  });
}

/** Five decimals are accurate to about one metre. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
