import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Badge } from '../services/apiTypes';
import { badgeArtwork, type Artwork } from '../theme/artwork';
import { getFoodArtwork } from '../theme/foodArtwork';
import { ArtworkImage } from './ArtworkImage';

export function getBadgeArtwork({ type, category }: Badge): Artwork {
  return category ? getFoodArtwork(category) : badgeArtwork[type];
}

/** A locked badge is faded. Android also removes its colour; iOS has no such filter. */
export function BadgeImage({ badge, size }: { badge: Badge; size: number }): ReactElement {
  return (
    <View style={!badge.earnedAt && styles.locked}>
      <ArtworkImage artwork={getBadgeArtwork(badge)} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.6, filter: 'grayscale(1)' } });
