import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';
import { LIMITED_FONT_SCALE, typography, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'title' || variant === 'display';

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? LIMITED_FONT_SCALE : 2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
