import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ArtworkTile } from '../../components/ArtworkTile';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { categoryArtwork } from '../../theme/foodArtwork';
import { radii, spacing } from '../../theme/layout';
import { PanelButton, PanelContent, PanelLabel, PanelRow, PhonePanel } from './PhonePanel';

const STREETS_PATH = 'M0 38 100 26M0 84 100 70M24 0 34 120M68 0 80 120';
const PIN_OFFSETS = [
  { top: '34%', left: '40%' },
  { top: '18%', left: '74%' },
  { top: '66%', left: '8%' },
] as const;
const LIST_ARTWORK = [categoryArtwork.noodles, categoryArtwork.meat, categoryArtwork.cafe];

/** Naver Map and Kakao Map share a list in the same three steps. */
export function ShareLinkPanels({ source }: { source: 'naver' | 'kakao' }): ReactElement {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <>
      <PhonePanel stepNumber={1}>
        <View style={styles.map}>
          <Svg width="100%" height="100%" viewBox="0 0 100 120" preserveAspectRatio="none">
            <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={5} />
          </Svg>
          {PIN_OFFSETS.map((offset) => (
            <View key={offset.top} style={[styles.pin, offset]}>
              <Icon icon={faLocationDot} size={16} color="error" />
            </View>
          ))}
        </View>
        <View style={styles.bottomBar}>
          <PanelButton icon={faStar} text={t(`guide.${source}.savedTab`)} />
        </View>
      </PhonePanel>
      <PhonePanel stepNumber={2}>
        <PanelContent>
          <PanelLabel text={t(`guide.${source}.listTitle`)} />
          <PanelButton icon={faShareNodes} text={t('guide.share')} />
          {LIST_ARTWORK.map((artwork, index) => (
            <PanelRow key={index}>
              <ArtworkTile artwork={artwork} size={22} />
            </PanelRow>
          ))}
        </PanelContent>
      </PhonePanel>
      <PhonePanel stepNumber={3}>
        <View style={styles.backdrop}>
          <View style={[styles.bottomBar, styles.sheet]}>
            <PanelLabel text={t('guide.share')} />
            <View style={styles.shareTargets}>
              <View style={styles.shareTarget} />
              <View style={styles.shareTarget} />
              <View style={styles.shareTarget} />
            </View>
            <PanelButton icon={faLink} text={t('guide.copyLink')} />
          </View>
        </View>
      </PhonePanel>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    map: { flex: 1, backgroundColor: colors.fill },
    pin: { position: 'absolute' },
    bottomBar: { padding: 6, backgroundColor: colors.card },
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.divider },
    sheet: {
      gap: spacing.sm,
      paddingTop: spacing.sm,
      borderTopLeftRadius: radii.tile,
      borderTopRightRadius: radii.tile,
    },
    shareTargets: { flexDirection: 'row', justifyContent: 'space-around' },
    shareTarget: {
      width: 18,
      height: 18,
      borderRadius: radii.full,
      backgroundColor: colors.divider,
    },
  }),
);
