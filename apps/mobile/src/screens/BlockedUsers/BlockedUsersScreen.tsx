import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { UserRow } from '../../components/UserRow';
import { useAuth } from '../../contexts/AuthContext';
import { useBlockedUsers, useUnblockUser } from '../../hooks/useBlocks';
import type { UserSummary } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { isSignedIn } = useAuth();

  return (
    <Screen header={<StackHeader title={t('blockedUsers.title')} />}>
      {isSignedIn ? <BlockedUserList /> : <GuestState feature="profile" />}
    </Screen>
  );
}

function BlockedUserList() {
  const { t } = useTranslation('social');
  const { data: users, error, isFetching, refetch } = useBlockedUsers();

  if (!users) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
    ) : (
      <RowListSkeleton rowCount={3} leading="avatar" style={styles.skeleton} />
    );
  }

  if (users.length === 0) {
    return (
      <EmptyState
        artwork={illustrations.blocked}
        title={t('blockedUsers.emptyTitle')}
        message={t('blockedUsers.emptyMessage')}
      />
    );
  }

  return (
    <ScreenScrollView onRefresh={refetch}>
      <Text color="secondaryText" style={styles.explanation}>
        {t('blockedUsers.explanation')}
      </Text>
      <DividedRows>
        {users.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </DividedRows>
    </ScreenScrollView>
  );
}

function BlockedUserRow({ user }: { user: UserSummary }) {
  const { t } = useTranslation('social');
  const unblockUser = useUnblockUser();

  return (
    <UserRow
      user={user}
      action={
        <Button
          variant="secondary"
          size="small"
          label={t('blockedUsers.unblock')}
          aria-label={t('blockedUsers.unblockUser', { nickname: user.nickname })}
          isLoading={unblockUser.isPending}
          onPress={() => unblockUser.mutate(user)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  explanation: { paddingVertical: spacing.sm },
});
