import { createMapPin } from '../../../test/mapPins';
import { computeBoundingBox, computeZoom, createRegion } from './mapRegion';
import { createClusterIndex, queryClusterIndex } from './pinClusters';

const MAP_WIDTH = 390;

describe('500 pins spread over the view', () => {
  const region = createRegion({ lat: 37.5, lng: 127 }, 0.01);
  const pins = Array.from({ length: 500 }, (_, index) =>
    createMapPin({
      name: `Restaurant ${index}`,
      lat: 37.495 + Math.floor(index / 20) * 0.0004,
      lng: 126.995 + (index % 20) * 0.0005,
    }),
  );
  const actual = queryClusterIndex(
    createClusterIndex(pins),
    computeBoundingBox(region),
    computeZoom(region, MAP_WIDTH),
  );

  it('need fewer than 100 markers', () => {
    expect(actual.clusters.length + actual.pins.length).toBeLessThan(100);
  });

  it('are each counted once', () => {
    const clusteredCount = actual.clusters.reduce((sum, { pinCount }) => sum + pinCount, 0);

    expect(clusteredCount + actual.pins.length).toBe(500);
  });
});
