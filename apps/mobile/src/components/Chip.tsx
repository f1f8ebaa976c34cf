import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import type { Artwork } from '../theme/artwork';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/layout';
import { ArtworkImage } from './ArtworkImage';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconDefinition;
  artwork?: Artwork;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  /** radio and checkbox announce isSelected. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  artwork,
  hasMenu = false,
  role = 'button',
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Pressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        {artwork && <ArtworkImage artwork={artwork} size={18} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={faChevronDown} size={11} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: 288,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, fontSize: 13 },
  }),
);
