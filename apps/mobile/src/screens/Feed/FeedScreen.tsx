import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/GuestState';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { Screen } from '../../components/Screen';
import { useAuth } from '../../contexts/AuthContext';
import { PostMenuProvider } from '../../contexts/PostMenuContext';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { FeedList } from './FeedList';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { account } = useAuth();
  const navigation = useRootNavigation();

  const similarUsersButton = account && (
    <IconButton
      variant="round"
      icon={faUserGroup}
      label={t('twins.title')}
      onPress={() => navigation.navigate('Twins')}
    />
  );

  return (
    <Screen header={<LargeTitleHeader title={t('feed.title')} actions={similarUsersButton} />}>
      {account ? (
        <PostMenuProvider>
          <FeedList key={account.id} userId={account.id} />
        </PostMenuProvider>
      ) : (
        <GuestState feature="feed" />
      )}
    </Screen>
  );
}
