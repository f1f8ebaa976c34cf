import { useEffect, useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { createStoredValue, logStorageFailure } from '../../services/storage';

const MAX_RECENT_COUNT = 8;

interface SearchHistory {
  /** Null for a guest. Another user's history is never shown, and the next search replaces it. */
  userId: string | null;
  queries: string[];
}

const storedHistory = createStoredValue<SearchHistory>('matjjang.recentSearches', 1);

interface RecentSearches {
  recentQueries: string[];
  addRecentQuery: (query: string) => void;
  clearRecentQueries: () => void;
}

export function useRecentSearches(): RecentSearches {
  const userId = useAuth().account?.id ?? null;
  const [history, setHistory] = useState<SearchHistory | null>(null);
  const recentQueries = history?.userId === userId ? history.queries : [];

  useEffect(() => {
    storedHistory.read().then(setHistory, logStorageFailure);
  }, []);

  const saveQueries = (queries: string[]) => {
    setHistory({ userId, queries });
    storedHistory.write({ userId, queries }).catch(logStorageFailure);
  };

  return {
    recentQueries,
    addRecentQuery: (query) => {
      if (query !== '') {
        saveQueries([...new Set([query, ...recentQueries])].slice(0, MAX_RECENT_COUNT));
      }
    },
    clearRecentQueries: () => saveQueries([]),
  };
}
