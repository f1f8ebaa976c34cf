import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkTile } from '../../components/ArtworkTile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pressable } from '../../components/Pressable';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { PickedFile } from '../../platform/types';
import { illustrations } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';

interface FileCardProps {
  file: PickedFile | null;
  /** From 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  errorMessage: string | null;
  onPick: () => void;
  onCancel: () => void;
}

export function FileCard({
  file,
  uploadProgress,
  errorMessage,
  onPick,
  onCancel,
}: FileCardProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const styles = useStyles();

  const renderSummary = (caption: string) => (
    <>
      <ArtworkTile artwork={illustrations.file} size={52} />
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={2}>
          {file?.name ?? t('input.noFile')}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {caption}
        </Text>
      </View>
    </>
  );

  if (uploadProgress !== null) {
    const label = t('input.uploading', { percentage: Math.round(uploadProgress * 100) });
    return (
      <Card style={styles.stack}>
        <View style={styles.row}>
          {renderSummary(label)}
          <Button
            variant="text"
            size="small"
            label={t('common:actions.cancel')}
            onPress={onCancel}
          />
        </View>
        <ProgressBar value={uploadProgress} max={1} label={label} />
      </Card>
    );
  }

  return (
    <View style={styles.stack}>
      <Pressable
        onPress={onPick}
        style={[styles.row, styles.picker, errorMessage !== null && styles.invalid]}
      >
        {renderSummary(t(file ? 'input.changeFile' : 'input.fileTypes'))}
      </Pressable>
      {errorMessage !== null && (
        <Text variant="metadata" color="error" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
    picker: {
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
    },
    invalid: { borderColor: colors.error },
  }),
);
