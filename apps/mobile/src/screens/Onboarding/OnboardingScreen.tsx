import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtworkTile } from '../../components/ArtworkTile';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { CommunityRuleList } from '../../components/CommunityRuleList';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { StepIntroduction } from '../../components/StepIntroduction';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAuth } from '../../contexts/AuthContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useUpdateAccount } from '../../hooks/useUpdateAccount';
import type { RootScreenProps } from '../../navigation/types';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { isValidNickname, MAX_NICKNAME_LENGTH } from '../../utils/nickname';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const { account, completeSignIn } = useAuth();
  const getErrorMessage = useErrorMessage();
  const isLargeText = useIsLargeText();
  const updateAccount = useUpdateAccount();
  const [nickname, setNickname] = useState(account?.nickname ?? '');
  const [hasAcceptedRules, setHasAcceptedRules] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const requestError = updateAccount.error && getErrorMessage(updateAccount.error);
  const footerError =
    hasSubmitted && !hasAcceptedRules ? t('onboarding.acceptRequired') : requestError;
  useAnnouncement(footerError);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (isValidNickname(nickname) && hasAcceptedRules) {
      updateAccount.mutate(
        { nickname: nickname.trim(), hasAcceptedRules },
        { onSuccess: () => navigation.isFocused() && completeSignIn() },
      );
    }
  }

  // With large text it scrolls, or the footer would leave no room above the keyboard.
  const rulesCheckbox = (
    <Checkbox
      label={t('onboarding.accept')}
      isChecked={hasAcceptedRules}
      onChange={setHasAcceptedRules}
    />
  );

  return (
    <Screen
      header={<StackHeader leadingAction="close" />}
      footer={
        <>
          {!isLargeText && rulesCheckbox}
          {footerError !== null && (
            <Text variant="metadata" color="error" role="alert">
              {footerError}
            </Text>
          )}
          <Button
            label={t('onboarding.submit')}
            isLoading={updateAccount.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenScrollView keyboardDismissMode="on-drag">
        <StepIntroduction
          illustration={<ArtworkTile artwork={illustrations.welcome} size={64} />}
          title={t('onboarding.title')}
          message={t('onboarding.message')}
        />
        <TextField
          label={t('onboarding.nickname')}
          hint={t('onboarding.nicknameHint')}
          error={hasSubmitted && !isValidNickname(nickname) ? t('errors:invalid_nickname') : null}
          value={nickname}
          onChangeText={setNickname}
          maxLength={MAX_NICKNAME_LENGTH}
          hasCounter
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
        />
        <View style={styles.rules}>
          <SectionHeader title={t('rules.title')} />
          <CommunityRuleList />
        </View>
        {isLargeText && rulesCheckbox}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ rules: { marginVertical: spacing.sm } });
