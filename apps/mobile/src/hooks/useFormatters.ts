import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../services/apiTypes';
import { computeWalkingMinutes } from '../utils/distance';
import { formatRelativeTime, formatShortDate } from '../utils/time';

type TimeValue = string | number | Date;

interface Formatters {
  formatCategory: (category: Category) => string;
  formatWalkingTime: (distanceMeters: number) => string;
  formatRelativeTime: (time: TimeValue) => string;
  formatShortDate: (time: TimeValue) => string;
}

/** Formatters whose output depends on the current language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();

  return useMemo(
    () => ({
      formatCategory: (category: Category) => t(`categories.${category}`),
      formatWalkingTime: (distanceMeters: number) =>
        t('units.minutes', { count: computeWalkingMinutes(distanceMeters) }),
      formatRelativeTime: (time: TimeValue) => formatRelativeTime(new Date(time), new Date(), t),
      formatShortDate: (time: TimeValue) => formatShortDate(new Date(time), new Date(), t),
    }),
    [t],
  );
}
