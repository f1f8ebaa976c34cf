import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { IconNote } from '../../components/IconNote';
import { ProgressBar } from '../../components/ProgressBar';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import type { ImportJob } from '../../services/apiTypes';
import { importSourceArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

interface ImportProgressProps {
  job: ImportJob;
  /** True while polling fails. */
  isDisconnected: boolean;
}

export function ImportProgress({ job, isDisconnected }: ImportProgressProps): ReactElement {
  const { t } = useTranslation('imports');
  const { processedCount, totalCount } = job;
  const artwork = importSourceArtwork[job.source];
  const label =
    totalCount > 0 ? t('progress.count', { processedCount, totalCount }) : t('progress.starting');

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <GradientSurface tint={artwork.tint} style={styles.card}>
        <ArtworkImage artwork={artwork} size={96} />
        <Text variant="heading" role="heading" align="center">
          {t('progress.title')}
        </Text>
        <ProgressBar value={processedCount} max={totalCount} label={t('progress.title')} />
        <Text variant="row" align="center" style={styles.count}>
          {label}
        </Text>
      </GradientSurface>
      <IconNote
        icon={faClockRotateLeft}
        text={t(isDisconnected ? 'progress.disconnected' : 'progress.message')}
      />
      <RowListSkeleton rowCount={4} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  count: { fontVariant: ['tabular-nums'] },
});
