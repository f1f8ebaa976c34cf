import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import { LANGUAGE_PREFERENCES, useLanguage } from '../../contexts/LanguageContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { APPEARANCE_PREFERENCES, useAppearance } from '../../contexts/ThemeContext';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/layout';
import { AccountSettings } from './AccountSettings';
import { DefaultsSettings } from './DefaultsSettings';
import { OptionRow } from './OptionRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { account } = useAuth();
  const { appVersion } = usePlatformServices();
  const { appearancePreference, setAppearancePreference } = useAppearance();
  const { languagePreference, setLanguagePreference } = useLanguage();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {account && <DefaultsSettings account={account} />}
        <SettingsGroup title={t('display.title')}>
          <OptionRow
            icon={faCircleHalfStroke}
            label={t('display.appearance')}
            options={APPEARANCE_PREFERENCES.map((value) => ({
              value,
              label: t(`display.appearances.${value}`),
            }))}
            selectedValue={appearancePreference}
            onSelect={setAppearancePreference}
          />
          <OptionRow
            icon={faGlobe}
            label={t('display.language')}
            options={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`display.languages.${value}`),
            }))}
            selectedValue={languagePreference}
            onSelect={setLanguagePreference}
          />
        </SettingsGroup>
        <SettingsGroup title={t('community.title')}>
          <SettingsRow
            icon={faHandshake}
            label={t('community.rules')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
          {account && (
            <SettingsRow
              icon={faBan}
              label={t('community.blockedUsers')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
          {account?.role === 'moderator' && (
            <SettingsRow
              icon={faShieldHalved}
              label={t('community.moderation')}
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title={t('about.title')}>
          <SettingsRow
            icon={faFileLines}
            label={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <SettingsRow icon={faCircleInfo} label={t('about.version')} value={appVersion} />
        </SettingsGroup>
        <AccountSettings />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, paddingTop: spacing.sm } });
