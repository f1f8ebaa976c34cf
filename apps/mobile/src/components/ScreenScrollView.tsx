import type { Ref, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { useBottomInset } from '../navigation/useBottomInset';
import { spacing } from '../theme/layout';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasGutter?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, which ends clear of the tab bar and the home indicator. */
export function ScreenScrollView({
  onRefresh,
  hasGutter = true,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        hasGutter && styles.gutter,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
});
