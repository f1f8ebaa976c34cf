import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast/showToast';
import { useAuth } from '../../contexts/AuthContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { hasErrorCode } from '../../services/apiError';
import type { Account } from '../../services/apiTypes';
import { isValidNickname, MAX_NICKNAME_LENGTH } from '../../utils/nickname';
import { AvatarField } from './AvatarField';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { account } = useAuth();

  return account ? (
    <ProfileForm account={account} />
  ) : (
    <Screen header={<StackHeader title={t('editProfile.title')} />}>
      <GuestState feature="profile" />
    </Screen>
  );
}

function ProfileForm({ account }: { account: Account }) {
  const { t } = useTranslation(['social', 'common', 'errors']);
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const updateAccount = useUpdateAccount();
  const avatar = usePhotoUpload(account.avatarUrl);
  const [nickname, setNickname] = useState(account.nickname);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isAvatarUnsent = avatar.status === 'uploading' || avatar.status === 'failed';
  const hasChanges =
    nickname !== account.nickname || avatar.photoUrl !== account.avatarUrl || isAvatarUnsent;
  const { allowRemoval } = useDiscardConfirmation(hasChanges);
  const isNicknameRefused = hasErrorCode(updateAccount.error, 'invalid_nickname');
  const isNicknameInvalid = isNicknameRefused || (hasSubmitted && !isValidNickname(nickname));

  function handleNicknameChange(text: string) {
    setNickname(text);
    if (updateAccount.isError) {
      updateAccount.reset();
    }
  }

  function handleSaved() {
    allowRemoval();
    showToast({ type: 'success', title: t('editProfile.done') });
    navigation.goBack();
  }

  function handleSave() {
    setHasSubmitted(true);
    if (isValidNickname(nickname)) {
      updateAccount.mutate(
        { nickname, avatarUrl: avatar.photoUrl ?? '' },
        { onSuccess: handleSaved },
      );
    }
  }

  const footer = (
    <>
      {updateAccount.isError && !isNicknameRefused && (
        <Text variant="metadata" color="error" role="alert">
          {getErrorMessage(updateAccount.error)}
        </Text>
      )}
      <Button
        label={t('common:actions.save')}
        isDisabled={!hasChanges || isAvatarUnsent}
        isLoading={updateAccount.isPending}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('editProfile.title')} />} footer={footer}>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <AvatarField nickname={account.nickname} upload={avatar} />
        <TextField
          label={t('editProfile.nickname')}
          hint={t('editProfile.nicknameHint')}
          error={isNicknameInvalid ? t('errors:invalid_nickname') : null}
          value={nickname}
          onChangeText={handleNicknameChange}
          maxLength={MAX_NICKNAME_LENGTH}
          hasCounter
          autoCapitalize="none"
          autoCorrect={false}
          textContentType="nickname"
          returnKeyType="done"
        />
      </ScreenScrollView>
    </Screen>
  );
}
