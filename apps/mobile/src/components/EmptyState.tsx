import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../navigation/useBottomInset';
import type { Artwork } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { ArtworkTile } from './ArtworkTile';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** screen fills a Screen and scrolls; list sits inside a list or scroll view; compact sits inside a card or section. */
export type EmptyStateLayout = 'screen' | 'list' | 'compact';

interface EmptyStateProps {
  artwork: Artwork;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  layout?: EmptyStateLayout;
}

export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
  layout = 'screen',
}: EmptyStateProps): ReactElement {
  const bottomInset = useBottomInset();
  const isCompact = layout === 'compact';
  const buttonSize = isCompact ? 'small' : 'regular';

  const content = (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      <ArtworkTile artwork={artwork} shape="circle" size={isCompact ? 72 : 144} />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'row' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={isCompact ? styles.compactActions : styles.actions}>
          {action && <Button size={buttonSize} {...action} />}
          {secondaryAction && <Button variant="secondary" size={buttonSize} {...secondaryAction} />}
        </View>
      )}
    </View>
  );

  if (layout !== 'screen') {
    return content;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset + spacing.xl }]}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  content: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  compactContent: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  texts: { alignSelf: 'stretch', gap: 6 },
  actions: { alignSelf: 'stretch', gap: spacing.md },
  compactActions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
