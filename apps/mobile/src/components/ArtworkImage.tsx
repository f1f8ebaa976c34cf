import { useContext, type ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { MarkerRedrawContext } from '../contexts/MarkerRedrawContext';
import type { Artwork } from '../theme/artwork';

interface ArtworkImageProps {
  artwork: Artwork;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** Decorative artwork without a background. */
export function ArtworkImage({ artwork, size, style }: ArtworkImageProps): ReactElement {
  const redrawMarker = useContext(MarkerRedrawContext);

  return (
    <Image
      aria-hidden
      source={artwork.image}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={redrawMarker}
      style={[{ width: size, height: size }, style]}
    />
  );
}
