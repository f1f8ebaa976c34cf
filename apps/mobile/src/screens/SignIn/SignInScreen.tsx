import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import type { RootScreenProps } from '../../navigation/types';
import { getSession } from '../../services/session';
import { illustrations } from '../../theme/artwork';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { completeSignIn } = useAuth();
  const signIn = useSignIn((account) => {
    if (!navigation.isFocused()) {
      return;
    }
    if (account.hasAcceptedRules) {
      completeSignIn();
    } else {
      navigation.replace('Onboarding');
    }
  });
  const { step, showEmailStep } = signIn;

  // Going back from the code step returns to the email step, unless sign-in has succeeded.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (step === 'code' && getSession() === null) {
          event.preventDefault();
          showEmailStep();
        }
      }),
    [navigation, step, showEmailStep],
  );

  if (step === 'suspended') {
    return (
      <Screen header={<StackHeader leadingAction="close" />}>
        <EmptyState
          artwork={illustrations.blocked}
          title={t('suspended.title')}
          message={t('suspended.message')}
          secondaryAction={{ label: t('suspended.otherEmail'), onPress: showEmailStep }}
        />
      </Screen>
    );
  }
  return step === 'email' ? <EmailStep signIn={signIn} /> : <CodeStep signIn={signIn} />;
}
