import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { useBannerHeight } from '../navigation/BannerLayout';
import { resolveMediaUrl } from '../services/mediaUrl';
import { spacing } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  /** The viewer is open while this is set. */
  photoUrl: string | null | undefined;
  caption?: string | null;
  onClose: () => void;
}

export function PhotoViewer({ photoUrl, caption, onClose }: PhotoViewerProps): ReactNode {
  return photoUrl ? (
    <PhotoModal key={photoUrl} photoUrl={photoUrl} caption={caption} onClose={onClose} />
  ) : null;
}

function PhotoModal({ photoUrl, caption, onClose }: PhotoViewerProps & { photoUrl: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeButtonTop = insets.top + useBannerHeight() + spacing.sm;
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Modal
      aria-label={t('photo.label')}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        {hasFailed ? (
          <Text color="onPhoto" align="center" role="alert">
            {t('photo.loadFailed')}
          </Text>
        ) : (
          <ScrollView
            maximumZoomScale={MAX_ZOOM_SCALE}
            centerContent
            showsVerticalScrollIndicator={false}
            showsHorizontalScrollIndicator={false}
          >
            <Image
              accessible
              aria-label={t('photo.label')}
              source={{ uri: resolveMediaUrl(photoUrl) }}
              resizeMode="contain"
              onError={() => setHasFailed(true)}
              style={{ width, height }}
            />
          </ScrollView>
        )}
        <IconButton
          icon={faXmark}
          color="onPhoto"
          label={t('actions.close')}
          onPress={onClose}
          style={[styles.closeButton, { top: closeButtonTop }]}
        />
        {caption ? (
          <View style={[styles.caption, { paddingBottom: insets.bottom + spacing.lg }]}>
            <Text color="onPhoto" numberOfLines={4}>
              {caption}
            </Text>
          </View>
        ) : null}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoBackdrop },
    closeButton: {
      position: 'absolute',
      right: spacing.gutter,
      backgroundColor: colors.photoScrim,
    },
    caption: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      padding: spacing.gutter,
      backgroundColor: colors.photoScrim,
    },
  }),
);
