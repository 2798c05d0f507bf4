export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const CHECK_IN_RADIUS_M = 500;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The one-degree square that holds a point. The feed's index and the live signals are keyed by it. */
export const cellOf = ({ lat, lng }: Point): number =>
  (Math.floor(lat) + 90) * 360 + ((Math.floor(lng) + 540) % 360);

/** Every cell that a circle can touch. */
export function cellsAround(centre: Point, radiusKm: number): number[] {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latReach = angle / radians(1);
  const widening = Math.sin(angle) / Math.cos(radians(centre.lat));
  const lngReach = widening < 1 ? Math.asin(widening) / radians(1) : 180;
  const cells = new Set<number>();
  for (let lat = Math.floor(centre.lat - latReach); lat <= centre.lat + latReach; lat++) {
    for (let lng = Math.floor(centre.lng - lngReach); lng <= centre.lng + lngReach; lng++) {
      cells.add(cellOf({ lat, lng }));
    }
  }
  return [...cells];
}
