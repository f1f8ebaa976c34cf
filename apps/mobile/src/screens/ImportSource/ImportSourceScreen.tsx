import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '../../components/IconNote';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAuth } from '../../contexts/AuthContext';
import { useImports } from '../../hooks/useImports';
import type { RootScreenProps } from '../../navigation/types';
import type { ImportSource } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { ImportHistory } from './ImportHistory';
import { SourceCard } from './SourceCard';

const SOURCES: ImportSource[] = ['naver', 'kakao', 'google'];

export function ImportSourceScreen({ navigation }: RootScreenProps<'ImportSource'>): ReactElement {
  const { t } = useTranslation('imports');
  const { isSignedIn, requireSignIn } = useAuth();
  const importsQuery = useImports();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScreenScrollView
        onRefresh={isSignedIn ? importsQuery.refetch : undefined}
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <Text variant="title" role="heading">
            {t('source.heading')}
          </Text>
          <Text color="secondaryText">{t('source.message')}</Text>
        </View>
        {SOURCES.map((source) => (
          <SourceCard
            key={source}
            source={source}
            onPress={() => requireSignIn(() => navigation.navigate('ImportInput', { source }))}
          />
        ))}
        <IconNote icon={faLock} text={t('source.privacy')} />
        {isSignedIn && (
          <ImportHistory
            query={importsQuery}
            onOpen={(importId) => navigation.navigate('ImportJob', { importId })}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});
