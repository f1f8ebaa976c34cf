import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import type { RestaurantSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { ArtworkImage } from '../ArtworkImage';
import { GradientSurface } from '../GradientSurface';
import { Text } from '../Text';

interface VisitHeaderProps {
  restaurant: RestaurantSummary;
  /** Chooses the artwork. */
  dishId: string | undefined;
  memo: string | undefined;
  caption?: string;
}

export function VisitHeader({ restaurant, dishId, memo, caption }: VisitHeaderProps): ReactElement {
  const { t } = useTranslation('ranking');
  const getSubtitle = useRestaurantSubtitle();
  const isLargeText = useIsLargeText();
  const artwork = getFoodArtwork(restaurant.category, dishId);

  return (
    <GradientSurface tint={artwork.tint} style={styles.header}>
      <View style={styles.row}>
        {!isLargeText && <ArtworkImage artwork={artwork} size={56} />}
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {restaurant.name}
          </Text>
          <Text color="secondaryText">{getSubtitle(restaurant)}</Text>
          {caption ? (
            <Text variant="metadata" color="secondaryText">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {memo ? (
        <View>
          <Text variant="captionBold" color="secondaryText">
            {t('edit.memo')}
          </Text>
          <Text>{memo}</Text>
        </View>
      ) : null}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: 2 },
});
