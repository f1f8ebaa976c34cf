import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { resolveMediaUrl, type PhotoSize } from '../services/mediaUrl';

interface CoverPhotoProps {
  photoUrl: string | null | undefined;
  size?: PhotoSize;
}

/** A decorative photo that covers its parent. While it loads, or if it fails, the parent's content shows. */
export function CoverPhoto({ photoUrl, size = 'full' }: CoverPhotoProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();

  if (!photoUrl || photoUrl === failedUrl) {
    return null;
  }

  return (
    <Image
      key={photoUrl}
      aria-hidden
      source={{ uri: resolveMediaUrl(photoUrl, size) }}
      resizeMode="cover"
      resizeMethod="resize"
      onError={() => setFailedUrl(photoUrl)}
      style={StyleSheet.absoluteFill}
    />
  );
}
