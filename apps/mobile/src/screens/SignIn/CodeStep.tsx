import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtworkTile } from '../../components/ArtworkTile';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { StepIntroduction } from '../../components/StepIntroduction';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { CodeInput } from './CodeInput';
import type { SignIn } from './useSignIn';

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
function useSecondsUntil(time: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [time]);

  return Math.max(0, Math.ceil((time - now) / 1_000));
}

export function CodeStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation('auth');
  const seconds = useSecondsUntil(signIn.resendTime);
  useAnnouncement(signIn.errorMessage);

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('code.submit')}
          isLoading={signIn.isVerifying}
          onPress={signIn.verifyCode}
        />
      }
    >
      <ScreenScrollView>
        <StepIntroduction
          illustration={<ArtworkTile artwork={illustrations.mail} size={64} />}
          title={t('code.title')}
          message={t('code.message', { email: signIn.email.trim() })}
        />
        <CodeInput
          label={t('code.label')}
          value={signIn.code}
          onChangeText={signIn.changeCode}
          isInvalid={signIn.errorMessage !== null}
        />
        {signIn.errorMessage !== null && (
          <Text variant="metadata" color="error" role="alert" style={styles.error}>
            {signIn.errorMessage}
          </Text>
        )}
        <View style={styles.actions}>
          {seconds > 0 ? (
            <Text color="secondaryText">{t('code.resendIn', { seconds })}</Text>
          ) : (
            <Button
              variant="text"
              size="small"
              label={t('code.resend')}
              isLoading={signIn.isRequestingCode}
              onPress={signIn.requestCode}
            />
          )}
          <Button
            variant="text"
            size="small"
            label={t('code.changeEmail')}
            onPress={signIn.showEmailStep}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: spacing.sm,
  },
});
