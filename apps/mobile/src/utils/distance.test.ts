import { computeDistanceMeters, computeWalkingMinutes, formatDistance } from './distance';

describe('computeDistanceMeters', () => {
  it('returns 111,195 m for one degree of latitude', () => {
    expect(computeDistanceMeters({ lat: 37, lng: 127 }, { lat: 38, lng: 127 })).toBeCloseTo(
      111_195,
      0,
    );
  });

  it('halves a degree of longitude at latitude 60', () => {
    expect(computeDistanceMeters({ lat: 60, lng: 10 }, { lat: 60, lng: 10.01 })).toBeCloseTo(
      556,
      0,
    );
  });

  it('takes the shorter arc across the antimeridian', () => {
    expect(computeDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111_195,
      0,
    );
  });
});

describe('computeWalkingMinutes', () => {
  it.each([
    [0, 1],
    [80, 1],
    [81, 2],
    [800, 10],
  ])('converts %d m to %d min', (distanceMeters, expected) => {
    expect(computeWalkingMinutes(distanceMeters)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [12.4, '12 m'],
    [999.6, '1 km'],
    [1500, '1.5 km'],
    [3000, '3 km'],
    [12_400, '12 km'],
  ])('formats %d m as %s', (distanceMeters, expected) => {
    expect(formatDistance(distanceMeters)).toBe(expected);
  });
});
