import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { CoverPhoto } from '../../components/CoverPhoto';
import { GradientSurface } from '../../components/GradientSurface';
import { Pressable } from '../../components/Pressable';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { RestaurantSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { radii, shadows, spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';

interface SurvivorCardProps {
  restaurant: RestaurantSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function SurvivorCard({ restaurant, isSelected, onPress }: SurvivorCardProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const { name, category, address, neighbourhoodRank, rankerCount } = restaurant;
  const artwork = getFoodArtwork(category);
  const scope = localizeName(restaurant.neighbourhood.name);
  const details = [
    joinMetadata(formatCategory(category), restaurant.isClosed ? t('merge.closed') : undefined),
    address || scope,
  ];
  const standing = joinMetadata(
    t('common:units.rankers', { count: rankerCount }),
    neighbourhoodRank ? t('common:units.rank', { rank: neighbourhoodRank }) : undefined,
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[t('merge.keepLabel', { name }), ...details, standing].join(', ')}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.column, isSelected && styles.selectedCard]}
    >
      <GradientSurface tint={artwork.tint} style={styles.cover}>
        <ArtworkImage artwork={artwork} size={72} />
        <CoverPhoto photoUrl={restaurant.photoUrl} size="thumbnail" />
      </GradientSurface>
      <View style={styles.texts}>
        <Text variant="row">{name}</Text>
        <Text variant="caption" color="secondaryText" style={styles.details}>
          {details.join('\n')}
        </Text>
        <Text variant="captionBold">{standing}</Text>
        <StatusPill
          tone={isSelected ? 'primary' : 'neutral'}
          icon={isSelected ? faCircleCheck : faCodeMerge}
          label={t(isSelected ? 'merge.stays' : 'merge.merges')}
          style={styles.pill}
        />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      padding: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    column: { flex: 1 },
    selectedCard: { borderColor: colors.primary, boxShadow: shadows.card },
    cover: {
      height: 104,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.dialog,
      overflow: 'hidden',
    },
    texts: {
      flexGrow: 1,
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
    },
    details: { flexGrow: 1 },
    pill: { marginTop: spacing.xs },
  }),
);
