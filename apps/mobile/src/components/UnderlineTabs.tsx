import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.divider,
      backgroundColor: colors.background,
    },
    tab: { flex: 1, minHeight: MIN_TOUCH_SIZE + 2, justifyContent: 'center', padding: spacing.xs },
    underline: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 3,
      backgroundColor: colors.primary,
    },
  }),
);
