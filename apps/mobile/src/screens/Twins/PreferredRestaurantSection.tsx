import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { CoverPhoto } from '../../components/CoverPhoto';
import { GradientSurface } from '../../components/GradientSurface';
import { Pressable } from '../../components/Pressable';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { PreferredRestaurant } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';

interface PreferredRestaurantSectionProps {
  preferredRestaurants: PreferredRestaurant[];
}

export function PreferredRestaurantSection({
  preferredRestaurants,
}: PreferredRestaurantSectionProps): ReactNode {
  const { t } = useTranslation('social');

  if (preferredRestaurants.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('twins.loved')} subtitle={t('twins.lovedSubtitle')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {preferredRestaurants.map((preferred) => (
          <PreferredRestaurantCard key={preferred.restaurant.id} {...preferred} />
        ))}
      </ScrollView>
    </>
  );
}

function PreferredRestaurantCard({ restaurant, similarUserCount }: PreferredRestaurant) {
  const { t } = useTranslation('social');
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const artwork = getFoodArtwork(restaurant.category);

  return (
    <Pressable
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
      style={isLargeText ? styles.wideCard : styles.card}
    >
      <GradientSurface tint={artwork.tint} style={styles.surface}>
        <View style={styles.picture}>
          <ArtworkImage artwork={artwork} size={80} />
          <CoverPhoto photoUrl={restaurant.photoUrl} size="thumbnail" />
          <StatusPill
            tone="overlay"
            icon={faHeart}
            label={t('twins.lovedBy', { count: similarUserCount })}
            style={styles.similarUserCount}
          />
        </View>
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={3}>
            {restaurant.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinMetadata(
              formatCategory(restaurant.category),
              localizeName(restaurant.neighbourhood.name),
            )}
          </Text>
        </View>
      </GradientSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  card: { width: 160 },
  wideCard: { width: 240 },
  surface: { flexGrow: 1 },
  picture: {
    height: 124,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  similarUserCount: { position: 'absolute', top: 10, left: 10 },
  texts: { gap: 2, padding: spacing.md },
});
