import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import type { Artwork } from '../theme/artwork';

interface ArtworkImageProps {
  artwork: Artwork;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** Decorative artwork without a background. */
export function ArtworkImage({ artwork, size, style }: ArtworkImageProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={artwork.image}
      resizeMode="contain"
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}
