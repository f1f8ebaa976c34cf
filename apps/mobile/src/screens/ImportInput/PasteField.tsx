import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/layout';

type PasteFieldProps = ComponentProps<typeof TextField> & { onPaste: () => void };

export function PasteField({ onPaste, ...fieldProps }: PasteFieldProps): ReactElement {
  const { t } = useTranslation('imports');

  return (
    <View style={styles.field}>
      <TextField multiline autoCapitalize="none" autoCorrect={false} {...fieldProps} />
      <Button variant="secondary" icon={faPaste} label={t('input.paste')} onPress={onPaste} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
