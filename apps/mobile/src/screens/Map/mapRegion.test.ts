import { computeBoundingBox, computeZoom, createRegion, createRegionAtZoom } from './mapRegion';

const CENTRE = { lat: 37.5663, lng: 126.991 };

it('returns a box that contains the region', () => {
  const [west, south, east, north] = computeBoundingBox(createRegion(CENTRE, 0.01));

  expect(west).toBeLessThanOrEqual(126.986);
  expect(east).toBeGreaterThanOrEqual(126.996);
  expect(south).toBeLessThanOrEqual(37.5613);
  expect(north).toBeGreaterThanOrEqual(37.5713);
});

it('returns the same box after a small pan', () => {
  const expected = computeBoundingBox(createRegion(CENTRE));

  const actual = computeBoundingBox(createRegion({ ...CENTRE, lng: CENTRE.lng + 0.0001 }));

  expect(actual).toEqual(expected);
});

it('clamps the box of the whole world to valid coordinates', () => {
  const region = { lat: 0, lng: 0, latDelta: 200, lngDelta: 400 };

  expect(computeBoundingBox(region)).toEqual([-180, -90, 180, 90]);
});

it('converts a zoom to a region and back', () => {
  expect(computeZoom(createRegionAtZoom(CENTRE, 17, 390), 390)).toBe(17);
});
