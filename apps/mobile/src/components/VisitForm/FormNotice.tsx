import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { radii, spacing } from '../../theme/layout';
import { Text } from '../Text';

interface FormNoticeProps {
  tone: 'primary' | 'warning' | 'error';
  title: string;
  message: string;
}

export function FormNotice({ tone, title, message }: FormNoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Text variant="label" color={tone}>
        {title}
      </Text>
      <Text variant="metadata">{message}</Text>
    </View>
  );
}

interface SaveNoticeProps {
  needsConnection: boolean;
  error: Error | null;
}

/** Says why a visit cannot be saved, or was not. */
export function SaveNotice({ needsConnection, error }: SaveNoticeProps): ReactElement | null {
  const { t } = useTranslation('ranking');
  const getErrorMessage = useErrorMessage();
  if (needsConnection) {
    return (
      <FormNotice tone="warning" title={t('needsConnection')} message={t('form.offlineMessage')} />
    );
  }
  if (error) {
    return (
      <FormNotice tone="error" title={t('form.saveFailed')} message={getErrorMessage(error)} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { gap: 2, padding: spacing.md, borderRadius: radii.button },
});
