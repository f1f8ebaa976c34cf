import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconDefinition;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A menu of actions, each of which closes the sheet. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { actions: readonly SheetAction[] }): ReactElement {
  const styles = useStyles();

  const handlePress = (action: SheetAction) => {
    sheetProps.onClose();
    action.onPress();
  };

  return (
    <Sheet {...sheetProps}>
      {actions.map((action) => {
        const color = action.isDestructive ? 'error' : 'text';
        return (
          <Pressable key={action.label} onPress={() => handlePress(action)} style={styles.action}>
            <View style={[styles.iconCircle, action.isDestructive && styles.destructiveIconCircle]}>
              <Icon icon={action.icon} color={color} />
            </View>
            <View style={styles.texts}>
              <Text variant="row" color={color}>
                {action.label}
              </Text>
              {action.description ? (
                <Text variant="metadata" color="secondaryText">
                  {action.description}
                </Text>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    iconCircle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.fill,
    },
    destructiveIconCircle: { backgroundColor: colors.errorSurface },
    texts: { flex: 1 },
  }),
);
