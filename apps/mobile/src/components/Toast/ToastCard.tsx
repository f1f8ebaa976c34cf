import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Artwork } from '../../theme/artwork';
import { radii, shadows, spacing } from '../../theme/layout';
import { ArtworkTile } from '../ArtworkTile';
import { Icon } from '../Icon';
import { PopIn } from '../PopIn';
import { Text } from '../Text';
import type { ToastOptions } from './showToast';

const STATUS_ICONS = {
  info: { icon: faCircleInfo, color: 'primary' },
  success: { icon: faCircleCheck, color: 'success' },
  error: { icon: faCircleExclamation, color: 'error' },
} as const;

interface ToastCardProps {
  options: ToastOptions;
  isVisible: boolean;
  onDismiss: () => void;
}

/** A press dismisses it, since it covers the screen's header. */
export function ToastCard({ options, isVisible, onDismiss }: ToastCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      tabIndex={-1}
      onPress={onDismiss}
      style={styles.card}
    >
      {options.type === 'badge' ? (
        <BadgeArtwork artwork={options.artwork} isVisible={isVisible} />
      ) : (
        <Icon {...STATUS_ICONS[options.type]} size={20} />
      )}
      <View style={styles.texts}>
        <Text variant={options.type === 'badge' ? 'row' : 'label'}>{options.title}</Text>
        {options.message ? (
          <Text variant="metadata" color="secondaryText">
            {options.message}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

function BadgeArtwork({ artwork, isVisible }: { artwork: Artwork; isVisible: boolean }) {
  const { haptics } = usePlatformServices();

  useEffect(() => {
    if (isVisible) {
      haptics.trigger('success');
    }
  }, [haptics, isVisible]);

  // The library keeps a hidden toast mounted, so the key restarts the animation for the next badge.
  return (
    <PopIn key={String(isVisible)} delayMs={150}>
      <ArtworkTile artwork={artwork} shape="circle" />
    </PopIn>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      width: '92%',
      maxWidth: 420,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.dialog,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    texts: { flex: 1, gap: 2 },
  }),
);
