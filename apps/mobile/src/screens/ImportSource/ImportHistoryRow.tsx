import { faTrashCan } from '@fortawesome/free-regular-svg-icons/faTrashCan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkTile } from '../../components/ArtworkTile';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { StatusPill, type StatusTone } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportStatus, ImportSummary } from '../../services/apiTypes';
import { importSourceArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';

const STATUS_TONES: Record<ImportStatus, StatusTone> = {
  parsing: 'neutral',
  review: 'primary',
  done: 'success',
  failed: 'error',
};

interface ImportHistoryRowProps {
  summary: ImportSummary;
  onOpen: () => void;
  onDelete: () => void;
}

export function ImportHistoryRow({
  summary,
  onOpen,
  onDelete,
}: ImportHistoryRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatRelativeTime } = useFormatters();
  const { source, status, itemCount, unresolvedCount } = summary;
  const title = summary.title || t(`sources.${source}`);
  const isParsed = status === 'review' || status === 'done';

  return (
    <View style={styles.row}>
      <Pressable onPress={onOpen} style={styles.content}>
        <ArtworkTile artwork={importSourceArtwork[source]} size={44} />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinMetadata(
              isParsed ? t('restaurantCount', { count: itemCount }) : undefined,
              formatRelativeTime(summary.createdAt),
            )}
          </Text>
        </View>
        <View style={styles.status}>
          {status === 'done' && unresolvedCount > 0 ? (
            <StatusPill
              tone="warning"
              label={t('history.unresolved', { count: unresolvedCount })}
            />
          ) : (
            <StatusPill tone={STATUS_TONES[status]} label={t(`history.status.${status}`)} />
          )}
        </View>
      </Pressable>
      <IconButton
        icon={faTrashCan}
        iconSize={16}
        color="secondaryText"
        label={t('history.delete', { title })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  status: { maxWidth: '40%' },
});
