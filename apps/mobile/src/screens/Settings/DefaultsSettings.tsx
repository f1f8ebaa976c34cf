import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast/showToast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import type { Account, AccountUpdate } from '../../services/apiTypes';
import { computeWalkingMinutes, formatDistance } from '../../utils/distance';
import { RANGE_OPTIONS_M } from '../../utils/rangeOptions';
import { OptionRow } from './OptionRow';

export function DefaultsSettings({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const updateAccount = useUpdateAccount();
  // A pending change shows at once, and reverts if the request fails.
  const { defaultRangeM, shouldPostByDefault } = {
    ...account,
    ...(updateAccount.isPending ? updateAccount.variables : undefined),
  };

  function saveUpdate(update: AccountUpdate): void {
    updateAccount.mutateAsync(update).catch((error) => {
      showToast({ type: 'error', title: t('defaults.failed'), message: getErrorMessage(error) });
    });
  }

  return (
    <SettingsGroup title={t('defaults.title')}>
      <OptionRow
        icon={faPersonWalking}
        label={t('defaults.range')}
        options={RANGE_OPTIONS_M.map((value) => ({
          value,
          label: formatDistance(value),
          description: t('common:units.walkingMinutes', { count: computeWalkingMinutes(value) }),
        }))}
        selectedValue={defaultRangeM}
        onSelect={(value) => saveUpdate({ defaultRangeM: value })}
      />
      <SwitchRow
        icon={faNewspaper}
        label={t('defaults.post')}
        description={t('defaults.postDescription')}
        value={shouldPostByDefault}
        onValueChange={(value) => saveUpdate({ shouldPostByDefault: value })}
      />
    </SettingsGroup>
  );
}
