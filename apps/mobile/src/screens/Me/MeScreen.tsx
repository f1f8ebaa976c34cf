import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { BadgeSection } from '../../components/Profile/BadgeSection';
import { ProfileCard } from '../../components/Profile/ProfileCard';
import { ProfileSkeleton } from '../../components/Profile/ProfileSkeleton';
import { TopRestaurantSection } from '../../components/Profile/TopRestaurantSection';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuth } from '../../contexts/AuthContext';
import { useProfile } from '../../hooks/useProfile';
import { useSimilarUsers } from '../../hooks/useSimilarUsers';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SimilarUserSection } from './SimilarUserSection';

export function MeScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { account } = useAuth();
  const navigation = useRootNavigation();

  const actions = (
    <>
      {account && (
        <IconButton
          variant="round"
          icon={faPen}
          iconSize={16}
          label={t('editProfile.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      <IconButton
        variant="round"
        icon={faGear}
        label={t('profile.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen header={<LargeTitleHeader title={t('profile.ownTitle')} actions={actions} />}>
      {account ? <OwnProfile userId={account.id} /> : <GuestState feature="profile" />}
    </Screen>
  );
}

function OwnProfile({ userId }: { userId: string }) {
  const { data: profile, error, isFetching, refetch } = useProfile(userId);
  const similarUsersQuery = useSimilarUsers();
  const refresh = () => Promise.all([refetch(), similarUsersQuery.refetch()]);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  if (!profile) {
    return error ? (
      <ErrorState error={error} onRetry={refresh} isRetrying={isFetching} />
    ) : (
      <ProfileSkeleton />
    );
  }

  return (
    <ScreenScrollView ref={scrollRef} onRefresh={refresh}>
      <ProfileCard profile={profile} />
      <BadgeSection profile={profile} />
      <SimilarUserSection query={similarUsersQuery} />
      <TopRestaurantSection profile={profile} />
    </ScreenScrollView>
  );
}
