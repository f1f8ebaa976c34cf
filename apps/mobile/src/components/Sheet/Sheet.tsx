import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useBannerHeight } from '../../navigation/BannerLayout';
import { radii, spacing } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetHandle } from './SheetHandle';
import { useSheetPresentation } from './useSheetPresentation';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

/**
 * A modal bottom sheet that fits its content and scrolls when taller than the screen.
 * children render in a portal, so they see the app's contexts but not the screen's.
 */
export function Sheet({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + useBannerHeight() + spacing.xl;
  const { sheetRef, handleDismiss } = useSheetPresentation(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
            </View>
            <IconButton
              icon={faXmark}
              iconSize={18}
              color="secondaryText"
              label={t('actions.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.card,
    },
    content: { paddingHorizontal: spacing.gutter },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      marginBottom: spacing.sm,
    },
    titles: { flex: 1, gap: 2, paddingTop: 9 },
    closeButton: { marginRight: -spacing.md },
  }),
);
