import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { Artwork } from '../theme/artwork';
import { radii } from '../theme/layout';
import { ArtworkImage } from './ArtworkImage';
import { CoverPhoto } from './CoverPhoto';

const IMAGE_TO_TILE_RATIO = 0.66;

interface ArtworkTileProps {
  artwork: Artwork;
  photoUrl?: string | null;
  size?: number;
  shape?: 'rounded' | 'circle';
}

export function ArtworkTile({
  artwork,
  photoUrl,
  size = 52,
  shape = 'rounded',
}: ArtworkTileProps): ReactElement {
  const { tints } = useTheme();
  const borderRadius = shape === 'circle' ? radii.full : Math.min(radii.card, Math.round(size / 4));

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tints[artwork.tint].tile },
      ]}
    >
      <ArtworkImage artwork={artwork} size={Math.round(size * IMAGE_TO_TILE_RATIO)} />
      <CoverPhoto photoUrl={photoUrl} size="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
