import { getMapTier } from './mapTier';

it.each([
  [1, 'top3'],
  [3, 'top3'],
  [4, 'top10'],
  [10, 'top10'],
  [11, 'other'],
  [undefined, 'other'],
])('puts rank %s in tier %s', (rank, expected) => {
  expect(getMapTier(rank)).toBe(expected);
});
