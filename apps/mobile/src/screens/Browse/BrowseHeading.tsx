import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { Text } from '../../components/Text';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { DishSummary, RangeM } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { formatDistance } from '../../utils/distance';
import type { Origin } from '../../utils/origin';

interface BrowseHeadingProps {
  dish: DishSummary | undefined;
  origin: Origin;
  rangeM: RangeM;
}

export function BrowseHeading({ dish, origin, rangeM }: BrowseHeadingProps): ReactElement {
  const { t } = useTranslation('home');
  const localizeName = useLocalizedName();
  const distance = formatDistance(rangeM);
  const scope = (
    <Text variant="metadata" color="secondaryText">
      {origin.source === 'neighbourhood'
        ? t('browse.withinRangeOfCentre', {
            distance,
            name: localizeName(origin.neighbourhood.name),
          })
        : t('browse.withinRange', { distance })}
    </Text>
  );
  if (!dish) {
    return <View style={styles.scope}>{scope}</View>;
  }

  const artwork = getFoodArtwork(dish.category, dish.id);
  return (
    <GradientSurface tint={artwork.tint} style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="heading" role="heading">
          {t('browse.dishHeading', { dish: localizeName(dish.name) })}
        </Text>
        {scope}
      </View>
      <ArtworkImage artwork={artwork} size={76} />
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  scope: { paddingVertical: spacing.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
});
