import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

interface FieldGroupProps extends PropsWithChildren {
  label: string;
  error: string | undefined;
}

/** Gives a control other than a text input the label and error of a TextField. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="metadata" color="error" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
