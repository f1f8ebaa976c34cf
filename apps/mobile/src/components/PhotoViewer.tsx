import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useBannerHeight } from '../navigation/BannerLayout';
import { resolveMediaUrl } from '../services/mediaUrl';
import { spacing } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ZoomableView } from './ZoomableView';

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
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Modal
      aria-label={t('photo.label')}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop} onAccessibilityEscape={onClose}>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.onPhoto}
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'failed' ? (
          <Text color="onPhoto" align="center" role="alert">
            {t('photo.loadFailed')}
          </Text>
        ) : (
          <ZoomableView onDismiss={onClose}>
            <Image
              accessible
              aria-label={t('photo.label')}
              source={{ uri: resolveMediaUrl(photoUrl) }}
              resizeMode="contain"
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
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
      </GestureHandlerRootView>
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
