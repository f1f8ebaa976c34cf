import { convertFromBoundingBox } from './mapRegion';

it('converts a bounding box that spans the antimeridian', () => {
  const actual = convertFromBoundingBox({
    southWest: { latitude: -18, longitude: 179 },
    northEast: { latitude: -16, longitude: -177 },
  });

  expect(actual).toEqual({ lat: -17, lng: -179, latDelta: 2, lngDelta: 4 });
});
