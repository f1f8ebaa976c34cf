import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useCachedDataTime } from '../hooks/useCachedDataTime';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOffline } from '../hooks/useIsOffline';
import { usePendingMutationCount } from '../hooks/useQueuedMutations';
import { spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { joinMetadata } from '../utils/joinMetadata';
import { Icon } from './Icon';
import { Text } from './Text';

const MINUTE_MS = 60_000;
/** A healthy flush ends within this time, so it never shows the banner. */
const SLOW_FLUSH_MS = 5_000;

/** Shown while offline, and while online if queued mutations are slow to be accepted. */
export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const pendingCount = usePendingMutationCount();
  const hasPending = pendingCount > 0;
  const [isFlushSlow, setIsFlushSlow] = useState(false);

  useEffect(() => {
    const timer = hasPending ? setTimeout(() => setIsFlushSlow(true), SLOW_FLUSH_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsFlushSlow(false);
    };
  }, [hasPending]);

  if (!isOffline && !(hasPending && isFlushSlow)) {
    return null;
  }
  return <BannerContent isOffline={isOffline} pendingCount={pendingCount} />;
}

function useDataAgeLabel(): string | undefined {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useFormatters();
  const dataTime = useCachedDataTime();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  if (dataTime === null) {
    return undefined;
  }
  return now - dataTime < MINUTE_MS
    ? t('updatedJustNow')
    : t('updated', { time: formatRelativeTime(new Date(dataTime).toISOString()) });
}

function BannerContent({ isOffline, pendingCount }: { isOffline: boolean; pendingCount: number }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dataAgeLabel = useDataAgeLabel();
  const details = joinMetadata(
    isOffline ? dataAgeLabel : undefined,
    pendingCount > 0 ? t('waiting', { count: pendingCount }) : undefined,
  );

  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <View accessible role="status" aria-live="polite" style={styles.banner}>
        <Icon icon={isOffline ? faLinkSlash : faArrowsRotate} size={14} color="warning" />
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t(isOffline ? 'offline' : 'retrying')}
        </Text>
        {details !== '' && (
          <Text
            variant="metadata"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.details}
          >
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    background: { backgroundColor: colors.warningSurface },
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    details: { flexShrink: 1 },
  }),
);
