import type { PropsWithChildren, ReactNode, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { useBannerHeight } from '../navigation/BannerLayout';
import { useBottomInset } from '../navigation/useBottomInset';
import { spacing } from '../theme/layout';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Primary actions. They stay above the home indicator, the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Lets content such as a map extend under the status bar. */
  isEdgeToEdge?: boolean;
}

export function Screen({
  header,
  footer,
  isEdgeToEdge = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // The keyboard covers the bottom inset, so content need not clear both.
  const keyboardOffset = useBannerHeight() - bottomInset;

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      backgroundColor: colors.background,
    },
  }),
);
