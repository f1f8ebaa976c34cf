import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Artwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { ArtworkTile } from '../ArtworkTile';
import { DividedRows } from '../DividedRows';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  artwork?: Artwork;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  selectedValue: NoInfer<Value> | undefined;
  onSelect: (value: NoInfer<Value>) => void;
}

/** A single choice, which closes the sheet. children render under the options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const handleSelect = (value: Value) => {
    sheetProps.onClose();
    onSelect(value);
  };

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <DividedRows>
          {options.map(({ value, label, description, artwork }) => {
            const isSelected = value === selectedValue;
            return (
              <Pressable
                key={String(value)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => handleSelect(value)}
                style={styles.option}
              >
                {artwork && <ArtworkTile artwork={artwork} size={38} />}
                <View style={styles.texts}>
                  <Text
                    variant={isSelected ? 'row' : 'bodyLarge'}
                    color={isSelected ? 'primary' : 'text'}
                  >
                    {label}
                  </Text>
                  {description ? (
                    <Text variant="metadata" color="secondaryText">
                      {description}
                    </Text>
                  ) : null}
                </View>
                {isSelected && <Icon icon={faCheck} color="primary" />}
              </Pressable>
            );
          })}
        </DividedRows>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
