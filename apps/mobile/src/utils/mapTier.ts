import type { MapTier } from '../theme/colors';

/** An ineligible restaurant has no neighbourhoodRank. */
export function getMapTier(neighbourhoodRank: number | undefined): MapTier {
  if (neighbourhoodRank === undefined || neighbourhoodRank > 10) {
    return 'other';
  }
  return neighbourhoodRank <= 3 ? 'top3' : 'top10';
}
