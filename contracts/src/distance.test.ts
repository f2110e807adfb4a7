import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { expect, test } from 'vitest';

import { kmBetween, nearestFirst, type Point } from './distance';

const degrees = (limit: number) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const geodesicKm = (from: Point, to: Point) =>
  geographiclib.Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng).s12! / 1000;

test('distance agrees with the WGS84 geodesic within 0.6%, across town and across the world', () => {
  const near = fc
    .tuple(point, degrees(1), degrees(1))
    .map(([from, north, east]): [Point, Point] => [
      from,
      { lat: Math.max(-90, Math.min(90, from.lat + north)), lng: from.lng + east },
    ]);
  fc.assert(
    fc.property(fc.oneof(near, fc.tuple(point, point)), ([from, to]) => {
      const reference = geodesicKm(from, to);
      expect(Math.abs(kmBetween(from, to) - reference)).toBeLessThanOrEqual(reference * 0.006 + 1e-6);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('nearest first keeps every place, and no later one is nearer', () => {
  fc.assert(
    fc.property(point, fc.array(point), (origin, places) => {
      const distances = (list: Point[]) => list.map((place) => kmBetween(origin, place));
      expect(distances(nearestFirst(origin, places))).toEqual(distances(places).sort((a, b) => a - b));
    }),
    { seed: 7 },
  );
});
