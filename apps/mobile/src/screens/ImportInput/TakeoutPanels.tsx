import { faSquare } from '@fortawesome/free-regular-svg-icons/faSquare';
import { faCircleDot } from '@fortawesome/free-regular-svg-icons/faCircleDot';
import { faSquareCheck } from '@fortawesome/free-solid-svg-icons/faSquareCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { Icon } from '../../components/Icon';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { PanelButton, PanelContent, PanelLabel, PanelRow, PhonePanel } from './PhonePanel';

export function TakeoutPanels(): ReactElement {
  const { t } = useTranslation('imports');
  const title = <PanelLabel text={t('guide.google.takeout')} />;
  const uncheckedRow = (
    <PanelRow>
      <Icon icon={faSquare} size={14} color="controlBorder" />
    </PanelRow>
  );
  const optionRow = (
    <PanelRow>
      <Icon icon={faCircleDot} size={14} color="controlBorder" />
    </PanelRow>
  );

  return (
    <>
      <PhonePanel stepNumber={1}>
        <PanelContent>
          {title}
          {uncheckedRow}
          <CheckedRow text={t('guide.google.yourPlaces')} />
          <CheckedRow text={t('guide.google.saved')} />
          {uncheckedRow}
        </PanelContent>
      </PhonePanel>
      <PhonePanel stepNumber={2}>
        <PanelContent>
          {title}
          {optionRow}
          {optionRow}
          {optionRow}
          <PanelButton text={t('guide.google.createExport')} />
        </PanelContent>
      </PhonePanel>
      <PhonePanel stepNumber={3}>
        <PanelContent>
          <View style={styles.file}>
            <ArtworkImage artwork={illustrations.file} size={44} />
            <PanelLabel text={t('guide.google.fileName')} />
          </View>
          <PanelButton text={t('guide.google.download')} />
        </PanelContent>
      </PhonePanel>
    </>
  );
}

function CheckedRow({ text }: { text: string }) {
  return (
    <View style={styles.checkedRow}>
      <Icon icon={faSquareCheck} size={14} color="primary" />
      <PanelLabel text={text} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  checkedRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  file: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
