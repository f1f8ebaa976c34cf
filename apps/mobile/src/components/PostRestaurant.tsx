import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useLocalizedName } from '../hooks/useLocalizedName';
import { useRootNavigation } from '../navigation/useRootNavigation';
import type { Post } from '../services/apiTypes';
import { getFoodArtwork } from '../theme/foodArtwork';
import { spacing } from '../theme/layout';
import { joinMetadata } from '../utils/joinMetadata';
import { ArtworkImage } from './ArtworkImage';
import { GradientSurface } from './GradientSurface';
import { PostPhoto } from './PostPhoto';
import { Pressable } from './Pressable';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

interface PostRestaurantProps {
  post: Post;
  positionLabel: string;
}

/** The post's photo, if it has one, over a link to its restaurant. */
export function PostRestaurant({ post, positionLabel }: PostRestaurantProps): ReactElement {
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const { restaurant } = post;
  const artwork = getFoodArtwork(restaurant.category);

  return (
    <GradientSurface tint={artwork.tint}>
      <PostPhoto post={post} style={styles.photo} />
      <Pressable
        onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
        style={styles.link}
      >
        <View style={styles.texts}>
          <StatusPill tone="overlay" label={positionLabel} style={styles.position} />
          <Text variant="section">{restaurant.name}</Text>
          <Text variant="metadata" color="secondaryText">
            {joinMetadata(
              formatCategory(restaurant.category),
              localizeName(restaurant.neighbourhood.name),
            )}
          </Text>
        </View>
        <ArtworkImage artwork={artwork} size={post.photoUrl || isLargeText ? 56 : 88} />
      </Pressable>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 10 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  position: { marginBottom: 6 },
});
