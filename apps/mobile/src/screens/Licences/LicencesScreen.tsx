import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsGroup } from '../../components/SettingsGroup';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import { spacing } from '../../theme/layout';
import { ARTWORK_CREDITS, LIBRARY_CREDITS, type Credit } from './credits';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Screen header={<StackHeader title={t('licences.title')} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Text color="secondaryText">{t('licences.introduction')}</Text>
        <SettingsGroup title={t('licences.artwork')}>
          {ARTWORK_CREDITS.map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('licences.libraries')}>
          {LIBRARY_CREDITS.map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation('settings');

  function openRepository(): void {
    Linking.openURL(`https://github.com/${credit.repository}`).catch(() =>
      showToast({ type: 'error', title: t('licences.openFailed') }),
    );
  }

  return (
    <Pressable role="link" onPress={openRepository} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyLarge">{credit.name}</Text>
        <Text variant="metadata" color="secondaryText">
          {credit.licence}
        </Text>
      </View>
      <Icon icon={faArrowUpRightFromSquare} size={13} color="controlBorder" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
