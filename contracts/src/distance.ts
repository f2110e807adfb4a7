export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

/** The great-circle distance. */
export function kmBetween(from: Point, to: Point): number {
  const spread =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  // Rounding can pass 1 between opposite ends of the Earth.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(spread)));
}

export const nearestFirst = <Place extends Point>(origin: Point, places: readonly Place[]): Place[] =>
  [...places].sort((one, other) => kmBetween(origin, one) - kmBetween(origin, other));
