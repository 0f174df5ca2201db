import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsAround, type Point } from './mapCells';

const between = (min: number, max: number) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);

/** Where one arrives along a great circle. */
function travel({ lat, lng }: Point, km: number, bearing: number) {
  const { sin, cos, asin, atan2, PI } = Math;
  const [start, angle] = [(lat * PI) / 180, km / 6371];
  const end = asin(sin(start) * cos(angle) + cos(start) * sin(angle) * cos(bearing));
  const turn = atan2(sin(bearing) * sin(angle) * cos(start), cos(angle) - sin(start) * sin(end));
  return { lat: (end * 180) / PI, lng: ((lng + (turn * 180) / PI + 540) % 360) - 180 };
}

test.each([
  ['anywhere', between(-90, 90), between(-180, 180)],
  ['at the date line', between(-80, 80), fc.oneof(between(179, 180), between(-180, -179))],
  ['at the poles', fc.oneof(between(89, 90), between(-90, -89)), between(-180, 180)],
])('the cells around a circle hold its edge, %s', (_, lat, lng) => {
  const circles = fc.record({ lat, lng, radiusKm: between(1, 50) });
  fc.assert(
    fc.property(circles, between(0, 7), (circle, bearing) => {
      expect(cellsAround(circle)).toContain(cellOf(travel(circle, circle.radiusKm, bearing)));
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('a circle around a pole names each cell once', () => {
  const cells = cellsAround({ lat: 90, lng: 0, radiusKm: 50 });

  expect(new Set(cells).size).toBe(cells.length);
});
