import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { Coordinates } from '../../platform/types';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { computeDistanceMeters } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';
import type { CardContent } from './cardContent';
import { getReasonIcon } from './reasonIcons';

/** Fixed, so that part of the third card shows that the strip scrolls. */
export const CARD_WIDTH = 160;

interface RecommendationCardProps {
  card: CardContent;
  origin: Coordinates;
  isOvernight: boolean;
  onPress: () => void;
  /** Without it, the card has no link to its dish. */
  onOpenDish?: (dishId: string) => void;
  onOpenMenu: () => void;
}

export function RecommendationCard({
  card: { restaurant, dish, reason, reasonText, annotation },
  origin,
  isOvernight,
  onPress,
  onOpenDish,
  onOpenMenu,
}: RecommendationCardProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatCategory, formatWalkingTime } = useFormatters();
  const localizeName = useLocalizedName();
  const isLargeText = useIsLargeText();
  const artwork = getFoodArtwork(dish?.category ?? restaurant.category, dish?.id);
  const walkingTime = formatWalkingTime(computeDistanceMeters(origin, restaurant));

  return (
    <GradientSurface tint={artwork.tint} style={isLargeText ? styles.wideCard : styles.card}>
      <Pressable onPress={onPress} onLongPress={onOpenMenu} style={styles.content}>
        <ArtworkImage artwork={artwork} size={76} style={styles.artwork} />
        <View style={styles.reason}>
          <Icon icon={getReasonIcon(reason, isOvernight)} size={11} color="secondaryText" />
          <Text variant="captionBold" color="secondaryText" style={styles.shrinkable}>
            {reasonText}
          </Text>
        </View>
        <Text variant="section" numberOfLines={2}>
          {dish ? localizeName(dish.name) : formatCategory(restaurant.category)}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {restaurant.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinMetadata(walkingTime, annotation)}
        </Text>
      </Pressable>
      {dish && onOpenDish && (
        <Pressable onPress={() => onOpenDish(dish.id)} style={styles.dishLink}>
          <Text variant="captionBold" numberOfLines={2} style={styles.shrinkable}>
            {t('recommendations.browseDish', { dish: localizeName(dish.name) })}
          </Text>
          <Icon icon={faChevronRight} size={10} />
        </Pressable>
      )}
      <IconButton
        icon={faEllipsis}
        iconSize={16}
        color="secondaryText"
        label={t('recommendations.moreActions', { name: restaurant.name })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  // One or two cards grow to fill the strip.
  card: { flexGrow: 1, width: CARD_WIDTH },
  wideCard: { flexGrow: 1, width: 248 },
  content: {
    flexGrow: 1,
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
  artwork: { alignSelf: 'flex-end', marginBottom: spacing.xs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  dishLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The link's own padding replaces the content's.
    marginTop: -spacing.lg,
    padding: spacing.md,
  },
  menuButton: { position: 'absolute', top: 0, left: 0 },
});
