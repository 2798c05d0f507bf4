import { cellOf, listCellsAround, haversineKm } from '@relevo/domain/geo';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const createDegreeArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((thousandths) => thousandths / 1000);

test.each([
  {
    name: 'a point and itself',
    from: { lat: 41.9, lng: -87.6 },
    to: { lat: 41.9, lng: -87.6 },
    expectedKm: 0,
  },
  { name: 'the equator and a pole', from: { lat: 0, lng: 0 }, to: { lat: 90, lng: 0 }, expectedKm: 10007.56 },
  {
    name: 'two meridians at 60°N',
    from: { lat: 60, lng: -150 },
    to: { lat: 60, lng: -149 },
    expectedKm: 55.6,
  },
  {
    name: 'points across the antimeridian',
    from: { lat: 0, lng: 179.5 },
    to: { lat: 0, lng: -179.5 },
    expectedKm: 111.2,
  },
])('the distance between $name is $expectedKm km', ({ from, to, expectedKm }) => {
  expect(haversineKm(from, to)).toBeCloseTo(expectedKm, 1);
});

test('listCellsAround includes the cell of every point within the radius', () => {
  const centreArbitrary = fc.record({ lat: createDegreeArbitrary(72), lng: createDegreeArbitrary(180) });
  const offsetArbitrary = fc.record({ lat: createDegreeArbitrary(0.5), lng: createDegreeArbitrary(1.5) });
  const property = fc.property(centreArbitrary, offsetArbitrary, (centre, offset) => {
    const point = { lat: centre.lat + offset.lat, lng: centre.lng + offset.lng };
    const radiusKm = haversineKm(centre, point) + 0.001;
    expect(listCellsAround(centre, radiusKm)).toContain(cellOf(point));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a small circle in the middle of a cell needs only that cell', () => {
  const centre = { lat: 41.5, lng: -87.5 };
  expect(listCellsAround(centre, 20)).toEqual([cellOf(centre)]);
});
