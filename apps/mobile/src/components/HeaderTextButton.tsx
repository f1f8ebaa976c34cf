import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/layout';
import { Button } from './Button';

/** A text action for StackHeader, aligned with the screen's gutter. */
export function HeaderTextButton(
  props: Omit<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'>,
): ReactElement {
  return <Button variant="text" size="small" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.md },
});
