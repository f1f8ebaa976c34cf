import { useState } from 'react';

import type { Home, Recommendation } from '../../services/apiTypes';

interface RecommendationPages {
  recommendations: Recommendation[];
  /** Steps to the next page and wraps around. Undefined when there is only one page. */
  showNextPage: (() => void) | undefined;
}

/** The page that "Show others" has reached. A refetch keeps it unless the first page changes. */
export function useRecommendationPages(home: Home | undefined): RecommendationPages {
  const pages = home ? [home.recommendations, ...home.otherRecommendations] : [[]];
  const firstPageKey = pages[0].map(({ dishId, restaurant }) => dishId + restaurant.id).join();
  const [selection, setSelection] = useState({ firstPageKey, pageIndex: 0 });
  const pageIndex =
    selection.firstPageKey === firstPageKey ? selection.pageIndex % pages.length : 0;

  return {
    recommendations: pages[pageIndex],
    showNextPage:
      pages.length > 1 ? () => setSelection({ firstPageKey, pageIndex: pageIndex + 1 }) : undefined,
  };
}
