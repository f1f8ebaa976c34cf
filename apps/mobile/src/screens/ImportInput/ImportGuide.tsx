import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { GradientSurface } from '../../components/GradientSurface';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import type { ImportSource } from '../../services/apiTypes';
import { importSourceArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { ShareLinkPanels } from './ShareLinkPanels';
import { StepNumber } from './StepNumber';
import { TakeoutPanels } from './TakeoutPanels';

const TAKEOUT_URL = 'https://takeout.google.com/';

/** The three steps that produce the source's link or file, as drawings and as text. */
export function ImportGuide({ source }: { source: ImportSource }): ReactElement {
  const { t } = useTranslation('imports');
  const steps = t(`guide.${source}.steps`, { returnObjects: true });

  const openTakeout = () =>
    Linking.openURL(TAKEOUT_URL).catch(() =>
      showToast({ type: 'error', title: t('input.openTakeoutFailed') }),
    );

  return (
    <View>
      <SectionHeader title={t(source === 'google' ? 'guide.fileTitle' : 'guide.linkTitle')} />
      <View style={styles.content}>
        <GradientSurface aria-hidden tint={importSourceArtwork[source].tint} style={styles.panels}>
          {source === 'google' ? <TakeoutPanels /> : <ShareLinkPanels source={source} />}
        </GradientSurface>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <StepNumber value={index + 1} />
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
        {source === 'google' && (
          <Button
            variant="secondary"
            icon={faArrowUpRightFromSquare}
            label={t('input.openTakeout')}
            onPress={openTakeout}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  panels: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  step: { flexDirection: 'row', gap: 10 },
  stepText: { flex: 1 },
});
