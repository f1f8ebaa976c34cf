import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

interface FieldGroupProps extends PropsWithChildren {
  label: string;
  error: string | undefined;
}

/** Gives a control other than a text input a label and an error. Both precede it, since it is tall. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      {error ? (
        <Text variant="metadata" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
