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

/** Returns how many degrees of latitude and longitude a circle extends from its centre. */
export function getCircleExtent(centre: Point, radiusKm: number): Point {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const lngSine = Math.sin(angle) / Math.cos(radians(centre.lat));
  return { lat: angle / radians(1), lng: lngSine < 1 ? Math.asin(lngSine) / radians(1) : 180 };
}

/** Returns every cell that intersects the bounding box of a circle. */
export function listCellsAround(centre: Point, radiusKm: number): number[] {
  const extent = getCircleExtent(centre, radiusKm);
  const cells = new Set<number>();
  for (let lat = Math.floor(centre.lat - extent.lat); lat <= centre.lat + extent.lat; lat++) {
    for (let lng = Math.floor(centre.lng - extent.lng); lng <= centre.lng + extent.lng; lng++) {
      cells.add(cellOf({ lat, lng }));
    }
  }
  return [...cells];
}
