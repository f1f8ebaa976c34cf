import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme/layout';

interface ChipRowProps extends PropsWithChildren {
  /** scroll spans the screen and supplies its own gutter; wrap goes inside padded content. */
  layout?: 'scroll' | 'wrap';
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ layout = 'scroll', style, children }: ChipRowProps): ReactElement {
  if (layout === 'wrap') {
    return <View style={[styles.wrap, style]}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
