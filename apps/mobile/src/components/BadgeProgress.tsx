import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBadgeTitle } from '../hooks/useBadgeTitle';
import type { Badge } from '../services/apiTypes';
import { ProgressBar } from './ProgressBar';

export function BadgeProgress({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation('social');
  const getBadgeTitle = useBadgeTitle();
  const { rankedCount, requiredCount } = badge;

  return (
    <ProgressBar
      value={rankedCount}
      max={requiredCount}
      label={t('badges.progress', { title: getBadgeTitle(badge), rankedCount, requiredCount })}
    />
  );
}
