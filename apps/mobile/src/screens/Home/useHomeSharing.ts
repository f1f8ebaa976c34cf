import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useShareText } from '../../hooks/useShareText';
import type { Home, RestaurantSummary } from '../../services/apiTypes';
import { computeDistanceMeters, computeWalkingMinutes } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';
import { formatRecommendationsTitle, type CardContent } from './cardContent';

interface HomeSharing {
  /** Numbers the top three and `cards` in one sequence, so that a group can vote by number. */
  shareHome: (home: Home, cards: CardContent[]) => void;
  shareCard: (home: Home, card: CardContent) => void;
}

const joinLines = (...lines: string[]) => lines.filter(Boolean).join('\n');

export function useHomeSharing(): HomeSharing {
  const { t } = useTranslation(['home', 'common']);
  const shareText = useShareText();
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  const formatEntry = (home: Home, restaurant: RestaurantSummary, description: string) => {
    const count = computeWalkingMinutes(computeDistanceMeters(home.origin, restaurant));
    const walkingTime = t('common:units.walkingMinutes', { count });
    return joinLines(joinMetadata(restaurant.name, description, walkingTime), restaurant.address);
  };

  const formatCard = (home: Home, { restaurant, dish, reasonText }: CardContent) =>
    formatEntry(
      home,
      restaurant,
      dish ? `${localizeName(dish.name)} (${reasonText})` : formatCategory(restaurant.category),
    );

  const formatSection = (title: string, entries: string[], firstNumber: number) =>
    entries.length === 0
      ? ''
      : joinLines(
          `[${title}]`,
          ...entries.map((entry, index) => `${firstNumber + index}. ${entry}`),
        );

  const shareHome = (home: Home, cards: CardContent[]) => {
    const area = home.neighbourhood ? localizeName(home.neighbourhood.name) : t('header.nearby');
    const topEntries = home.topRestaurants.map((restaurant) =>
      formatEntry(home, restaurant, formatCategory(restaurant.category)),
    );
    const cardEntries = cards.map((card) => formatCard(home, card));
    const sections = [
      t('share.heading', { area }),
      formatSection(t('top.title'), topEntries, 1),
      formatSection(
        formatRecommendationsTitle(home.situation, t),
        cardEntries,
        topEntries.length + 1,
      ),
      t('share.footer'),
    ];
    shareText(sections.filter(Boolean).join('\n\n'));
  };

  return { shareHome, shareCard: (home, card) => shareText(formatCard(home, card)) };
}
