import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { CODE_LENGTH } from './useSignIn';

interface CodeInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
}

/** One cell per digit under a single invisible field, so that paste and autofill work. */
export function CodeInput({ label, value, onChangeText, isInvalid }: CodeInputProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === value.length && styles.activeCell,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    invalidCell: { borderColor: colors.error },
    activeCell: { borderWidth: 2, borderColor: colors.primary },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { opacity: 0.02, color: colors.card, fontSize: 1 },
  }),
);
