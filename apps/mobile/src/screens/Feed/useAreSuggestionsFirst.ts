import { useState } from 'react';

import { useProfile } from '../../hooks/useProfile';

const MIN_FOLLOWING_COUNT = 5;

/**
 * Whether the user followed fewer than MIN_FOLLOWING_COUNT people when the profile first loaded.
 * The result then stays fixed, so that a follow does not move the suggestions away from the finger.
 */
export function useAreSuggestionsFirst(userId: string): boolean {
  const { data: profile } = useProfile(userId);
  const [initialFollowingCount, setInitialFollowingCount] = useState<number>();

  if (profile && initialFollowingCount === undefined) {
    setInitialFollowingCount(profile.followingCount);
  }

  return initialFollowingCount !== undefined && initialFollowingCount < MIN_FOLLOWING_COUNT;
}
