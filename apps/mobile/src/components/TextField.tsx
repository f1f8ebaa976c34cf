import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type Ref, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing } from '../theme/layout';
import { typography } from '../theme/typography';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows the length of value against maxLength. */
  hasCounter?: boolean;
  /** Required inside a Sheet, which then moves above the keyboard. ref is not forwarded there. */
  isInSheet?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  hasCounter = false,
  isInSheet = false,
  containerStyle,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline, style, onFocus, onBlur } = inputProps;
  const message = error || hint;
  useAnnouncement(error);

  const themedInputProps: TextInputProps = {
    'aria-label': label,
    placeholderTextColor: colors.secondaryText,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: 2,
    ...inputProps,
    style: [
      styles.input,
      multiline && styles.multiline,
      isFocused && styles.focused,
      Boolean(error) && styles.invalid,
      style,
    ],
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {isInSheet ? (
        <BottomSheetTextInput {...themedInputProps} />
      ) : (
        <TextInput ref={ref} {...themedInputProps} />
      )}
      {(Boolean(message) || hasCounter) && (
        <View style={styles.footer}>
          <Text
            variant="metadata"
            color={error ? 'error' : 'secondaryText'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </Text>
          {hasCounter && (
            <Text variant="metadata" color="secondaryText">{`${value.length}/${maxLength}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: 50,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      outlineWidth: 0,
      outlineStyle: 'solid',
      backgroundColor: colors.card,
      color: colors.text,
      fontSize: typography.bodyLarge.fontSize,
    },
    multiline: { minHeight: 104, paddingTop: spacing.md, textAlignVertical: 'top' },
    focused: { borderColor: colors.primary, outlineColor: colors.primaryHalo, outlineWidth: 3 },
    invalid: { borderColor: colors.error, outlineColor: colors.errorSurface },
    footer: { flexDirection: 'row', gap: spacing.md },
    message: { flex: 1 },
  }),
);
