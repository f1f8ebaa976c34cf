import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { BadgeSection } from '../../components/Profile/BadgeSection';
import { ProfileCard } from '../../components/Profile/ProfileCard';
import { ProfileSkeleton } from '../../components/Profile/ProfileSkeleton';
import { TopRestaurantSection } from '../../components/Profile/TopRestaurantSection';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ActionSheet } from '../../components/Sheet/ActionSheet';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useBlockUser } from '../../hooks/useBlocks';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { hasErrorCode } from '../../services/apiError';
import type { Profile, UserSummary } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { TasteSection } from './TasteSection';

export function ProfileScreen({ navigation, route }: RootScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('social');
  const query = useProfile(route.params.userId);

  // This error outranks cached data: the user was blocked, suspended or deleted since.
  if (hasErrorCode(query.error, 'user_not_found')) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          artwork={illustrations.locked}
          title={t('profile.unavailableTitle')}
          message={t('profile.unavailableMessage')}
          action={{ label: t('profile.goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const action = query.data && <ProfileAction user={query.data.user} />;
  return (
    <Screen header={<StackHeader title={t('profile.title')} actions={action} />}>
      <ProfileContent query={query} />
    </Screen>
  );
}

function ProfileContent({ query }: { query: UseQueryResult<Profile> }) {
  const { data: profile, error, isFetching, refetch } = query;

  if (!profile) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
    ) : (
      <ProfileSkeleton />
    );
  }

  return (
    <ScreenScrollView onRefresh={refetch} contentContainerStyle={styles.content}>
      <ProfileCard profile={profile} />
      {profile.tasteComparison && <TasteSection comparison={profile.tasteComparison} />}
      <BadgeSection profile={profile} />
      <TopRestaurantSection profile={profile} />
    </ScreenScrollView>
  );
}

function ProfileAction({ user }: { user: UserSummary }) {
  const { t } = useTranslation('social');
  const { account } = useAuth();
  const navigation = useRootNavigation();
  const blockUser = useBlockUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (user.id === account?.id) {
    return (
      <IconButton
        icon={faPen}
        label={t('editProfile.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }

  return (
    <>
      <IconButton icon={faEllipsis} label={t('profile.menu')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('profile.menu')}
        actions={[
          {
            label: t('block.action', { nickname: user.nickname }),
            icon: faBan,
            isDestructive: true,
            onPress: () => blockUser(user, () => navigation.goBack()),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.xs } });
