import { useImperativeHandle, useRef, type Ref, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { useBottomInset } from '../navigation/useBottomInset';
import { spacing } from '../theme/layout';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'onLayout'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasGutter?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, which ends clear of the tab bar, the home indicator and the keyboard. */
export function ScreenScrollView({
  onRefresh,
  hasGutter = true,
  contentContainerStyle,
  onScroll,
  ref,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.xl;
  const scrollViewRef = useRef<ScrollView>(null!);
  const revealProps = useRevealFocusedInput(scrollViewRef);
  useImperativeHandle(ref, () => scrollViewRef.current);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      {...scrollViewProps}
      {...revealProps}
      ref={scrollViewRef}
      onScroll={(event) => {
        revealProps.onScroll(event);
        onScroll?.(event);
      }}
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
