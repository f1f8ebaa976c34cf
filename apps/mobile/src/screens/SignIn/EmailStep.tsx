import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtworkTile } from '../../components/ArtworkTile';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { StepIntroduction } from '../../components/StepIntroduction';
import { TextField } from '../../components/TextField';
import { categoryArtwork } from '../../theme/foodArtwork';
import type { SignIn } from './useSignIn';

const MAX_EMAIL_LENGTH = 254;
const ILLUSTRATED_CATEGORIES = ['noodles', 'meat', 'seafood', 'cafe'] as const;

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Screen
      header={<StackHeader leadingAction="close" />}
      footer={
        <Button
          label={t('email.submit')}
          isLoading={signIn.isRequestingCode}
          onPress={signIn.requestCode}
        />
      }
    >
      <ScreenScrollView>
        <StepIntroduction
          illustration={ILLUSTRATED_CATEGORIES.map((category) => (
            <ArtworkTile key={category} artwork={categoryArtwork[category]} size={64} />
          ))}
          title={t('email.title')}
          message={t(signIn.hasSessionExpired ? 'email.expiredMessage' : 'email.message')}
        />
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          hint={t('email.hint')}
          error={signIn.errorMessage}
          value={signIn.email}
          onChangeText={signIn.changeEmail}
          onSubmitEditing={signIn.requestCode}
          maxLength={MAX_EMAIL_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          submitBehavior="submit"
        />
      </ScreenScrollView>
    </Screen>
  );
}
