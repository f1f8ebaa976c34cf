import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useBadgeTitle } from '../hooks/useBadgeTitle';
import { useQueueEvents } from '../hooks/useQueuedMutations';
import type { Badge } from '../services/apiTypes';
import { earnedBadgesStore } from '../services/earnedBadges';
import { getMutationId } from '../services/queuedMutation';
import { badgeArtwork } from '../theme/artwork';
import { joinMetadata } from '../utils/joinMetadata';
import { showToast } from './Toast/showToast';

/** Shows one toast for all the badges that a flush of the queue earned, on whichever screen is open. */
export function EarnedBadgeToast(): null {
  const { t } = useTranslation('ranking');
  const getBadgeTitle = useBadgeTitle();
  const unannouncedBadges = useRef<Badge[]>([]);

  useQueueEvents((event) => {
    if (event.type === 'acknowledged' && event.earnedBadges.length > 0) {
      earnedBadgesStore.setState({ [getMutationId(event.mutation)]: event.earnedBadges });
      unannouncedBadges.current.push(...event.earnedBadges);
    }
    const badges = unannouncedBadges.current;
    if (event.type === 'flushed' && badges.length > 0) {
      unannouncedBadges.current = [];
      showToast({
        type: 'badge',
        title: t('badge.earned', { count: badges.length }),
        message: joinMetadata(...badges.map(getBadgeTitle)),
        artwork: badgeArtwork[badges[0].type],
      });
    }
  });

  return null;
}
