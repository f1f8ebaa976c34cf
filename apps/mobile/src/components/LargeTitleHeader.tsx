import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import type { ReactNode, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface LargeTitleHeaderProps {
  title: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
  actions?: ReactNode;
}

export function LargeTitleHeader({
  title,
  titleAction,
  actions,
}: LargeTitleHeaderProps): ReactElement {
  const titleText = (
    <Text
      variant="title"
      role="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      style={styles.title}
    >
      {title}
    </Text>
  );

  return (
    <View style={styles.header}>
      <View style={styles.titleArea}>
        {titleAction ? (
          <Pressable
            aria-label={titleAction.label}
            onPress={() => titleAction.onPress()}
            style={styles.titleButton}
          >
            {titleText}
            <Icon icon={faChevronDown} size={14} color="secondaryText" />
          </Pressable>
        ) : (
          titleText
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  titleArea: { flex: 1, flexDirection: 'row' },
  titleButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
