import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faArrowRightToBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightToBracket';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAuth } from '../../contexts/AuthContext';
import { useAccountActions } from './useAccountActions';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { account, requireSignIn } = useAuth();
  const { confirmSignOut, confirmDeletion, isDeleting } = useAccountActions();

  if (account === null) {
    return (
      <SettingsGroup title={t('account.title')} footnote={t('account.guestFootnote')}>
        <SettingsRow
          icon={faArrowRightToBracket}
          label={t('common:actions.signIn')}
          onPress={requireSignIn}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('account.title')}>
      <SettingsRow icon={faEnvelope} label={t('account.email')} value={account.email} />
      <SettingsRow
        icon={faArrowRightFromBracket}
        label={t('signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon={faTrashCan}
        label={t(isDeleting ? 'deletion.pending' : 'deletion.action')}
        isDestructive
        onPress={isDeleting ? undefined : confirmDeletion}
      />
    </SettingsGroup>
  );
}
