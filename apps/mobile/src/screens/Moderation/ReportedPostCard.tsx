import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PostPhoto } from '../../components/PostPhoto';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { UserRow } from '../../components/UserRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { PostReportReason, ReportedPost } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';
import { QueueCard } from './QueueCard';
import { ReporterComment } from './ReporterComment';
import { useReportedPostActions } from './useReportedPostActions';

const PRESET_REASONS: PostReportReason[] = ['spam', 'offensive', 'privacy', 'other'];

function isPresetReason(reason: string): reason is PostReportReason {
  return PRESET_REASONS.some((preset) => preset === reason);
}

export function ReportedPostCard({ post }: { post: ReportedPost }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormatters();
  const navigation = useRootNavigation();
  const { hide, dismiss, suspend } = useReportedPostActions(post);
  const { author, reasons } = post;
  const isBusy = hide.isPending || dismiss.isPending || suspend.isPending;

  return (
    <QueueCard
      label={t('post.label', { nickname: author.nickname })}
      pills={
        <>
          <StatusPill
            tone="error"
            icon={faFlag}
            label={t('post.reportCount', { count: post.reportCount })}
          />
          {reasons.filter(isPresetReason).map((reason) => (
            <StatusPill key={reason} label={t(`post.reasons.${reason}`)} />
          ))}
        </>
      }
      caption={formatRelativeTime(post.firstReportedAt)}
      dismissButton={
        <Button
          size="small"
          variant="secondary"
          label={t('dismiss')}
          isLoading={dismiss.isPending}
          isDisabled={isBusy && !dismiss.isPending}
          onPress={dismiss.perform}
        />
      }
      actionButton={
        <Button
          size="small"
          label={t('post.hide')}
          isLoading={hide.isPending}
          isDisabled={isBusy && !hide.isPending}
          onPress={hide.perform}
        />
      }
    >
      <UserRow
        user={author}
        subtitle={post.restaurantName}
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
        action={
          <Button
            variant="secondary"
            size="small"
            label={t('suspension.confirm')}
            aria-label={t('suspension.action', { nickname: author.nickname })}
            isLoading={suspend.isPending}
            isDisabled={isBusy && !suspend.isPending}
            onPress={suspend.perform}
          />
        }
      />
      <View style={styles.content}>
        <Text variant="bodyLarge" color={post.text ? 'text' : 'secondaryText'} style={styles.text}>
          {post.text || t('post.noText')}
        </Text>
        <PostPhoto post={post} style={styles.photo} />
      </View>
      {reasons
        .filter((reason) => !isPresetReason(reason))
        .map((reason) => (
          <ReporterComment key={reason} text={reason} />
        ))}
    </QueueCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.sm },
  text: { flex: 1 },
  photo: { width: 96, height: 96, borderRadius: radii.tile },
});
