import type { TFunction } from 'i18next';

import type {
  DishSummary,
  PersonalRecommendation,
  Reason,
  Recommendation,
  RestaurantSummary,
  Situation,
} from '../../services/apiTypes';
import { formatClockTime } from '../../utils/time';

/** A community or personal recommendation, in the one form that cards and shared text use. */
export interface CardContent {
  restaurant: RestaurantSummary;
  /** `dish` and `reason` are absent for a restaurant that was chosen by distance. */
  dish?: DishSummary;
  reason?: Reason;
  reasonText: string;
  annotation?: string;
}

/** Returns "rainy, 21:30" for a weather match, and the band's label otherwise. */
function formatReason(reason: Reason, situation: Situation, t: TFunction<'home'>): string {
  const bandLabel = situation.isOvernight
    ? t('reason.overnight')
    : t(`reason.bands.${reason.timeBand}`);
  if (!reason.weatherCondition) {
    return bandLabel;
  }
  const isPlanned = situation.timeBand !== situation.currentTimeBand;
  return t('reason.weatherAtTime', {
    weather: t(`reason.weather.${reason.weatherCondition}`),
    time: isPlanned ? bandLabel : formatClockTime(new Date(situation.time)),
  });
}

function formatAnnotation(
  { viewerPosition, similarUserCount }: Recommendation,
  t: TFunction<'home'>,
): string | undefined {
  if (viewerPosition !== undefined) {
    return t('recommendations.viewerPosition', { position: viewerPosition });
  }
  return similarUserCount > 0 ? t('recommendations.twins', { count: similarUserCount }) : undefined;
}

export function buildCommunityCard(
  recommendation: Recommendation,
  situation: Situation,
  t: TFunction<'home'>,
): CardContent {
  const { restaurant, dish, reason } = recommendation;
  return {
    restaurant,
    dish,
    reason,
    reasonText: formatReason(reason, situation, t),
    annotation: formatAnnotation(recommendation, t),
  };
}

export function buildPersonalCard(
  { restaurant, dish, reason, relation, viewerPosition }: PersonalRecommendation,
  situation: Situation,
  t: TFunction<'home'>,
): CardContent {
  return {
    restaurant,
    dish,
    reason,
    reasonText: reason ? formatReason(reason, situation, t) : t('reason.nearest'),
    annotation:
      viewerPosition === undefined
        ? t(`personal.relations.${relation}`)
        : t('recommendations.viewerPosition', { position: viewerPosition }),
  };
}

/** Returns "Right now", unless the user is planning for another band. */
export function formatRecommendationsTitle(situation: Situation, t: TFunction<'home'>): string {
  return situation.timeBand === situation.currentTimeBand
    ? t('recommendations.title')
    : t('recommendations.plannedTitle', { band: t(`reason.bands.${situation.timeBand}`) });
}
