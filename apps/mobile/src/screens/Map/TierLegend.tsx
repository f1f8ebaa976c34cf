import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radii, shadows, spacing } from '../../theme/layout';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

const TIERS = [
  { tier: 'top3', diameter: 16 },
  { tier: 'top10', diameter: 14 },
  { tier: 'other', diameter: 12 },
] as const;

export function TierLegend(): ReactElement {
  const { t } = useTranslation('map');
  const { tierColors } = useTheme();
  const styles = useStyles();

  return (
    <View role="group" aria-label={t('legend.label')} style={styles.legend}>
      {TIERS.map(({ tier, diameter }) => (
        <View key={tier} style={styles.item}>
          <View
            style={[
              styles.ring,
              { width: diameter, height: diameter, borderColor: tierColors[tier] },
            ]}
          />
          <Text variant="captionBold" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t(`legend.${tier}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    legend: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.dialog,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    ring: { borderRadius: radii.full, borderWidth: 3 },
  }),
);
