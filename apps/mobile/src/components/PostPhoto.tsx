import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import type { Post } from '../services/apiTypes';
import { CoverPhoto } from './CoverPhoto';
import { Icon } from './Icon';
import { PhotoViewer } from './PhotoViewer';
import { Pressable } from './Pressable';

interface PostPhotoProps {
  post: Pick<Post, 'photoUrl' | 'text'>;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the full photo, or nothing for a post without one. `style` sets its size. */
export function PostPhoto({ post, style }: PostPhotoProps): ReactNode {
  const { t } = useTranslation('social');
  const styles = useStyles();
  // The post is stored, not a flag, because a list may recycle this component while the viewer is open.
  const [openedPost, setOpenedPost] = useState<typeof post>();

  return (
    <>
      {post.photoUrl ? (
        <Pressable
          aria-label={t('post.openPhoto')}
          onPress={() => setOpenedPost(post)}
          style={[styles.thumbnail, style]}
        >
          <Icon icon={faImage} size={28} color="controlBorder" />
          <CoverPhoto photoUrl={post.photoUrl} size="thumbnail" />
        </Pressable>
      ) : null}
      <PhotoViewer
        photoUrl={openedPost?.photoUrl}
        caption={openedPost?.text}
        onClose={() => setOpenedPost(undefined)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.fill,
      overflow: 'hidden',
    },
  }),
);
