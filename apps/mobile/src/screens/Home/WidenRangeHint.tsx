import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocation } from '../../contexts/LocationContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { RangeM } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';
import { formatDistance } from '../../utils/distance';
import { findWiderRangeM } from '../../utils/rangeOptions';

/** Offers the next range after `rangeM`, and renders nothing at the widest. */
export function WidenRangeHint({ rangeM }: { rangeM: RangeM }): ReactNode {
  const { t } = useTranslation('home');
  const { setRangeM } = useLocation();
  const styles = useStyles();
  const widerRangeM = findWiderRangeM(rangeM);
  if (widerRangeM === undefined) {
    return null;
  }

  return (
    <View style={styles.hint}>
      <View style={styles.texts}>
        <Text variant="row">{t('range.widenTitle')}</Text>
        <Text variant="metadata" color="secondaryText">
          {t('range.widenMessage', { distance: formatDistance(rangeM) })}
        </Text>
      </View>
      <Button
        size="small"
        label={t('range.widenAction', { distance: formatDistance(widerRangeM) })}
        onPress={() => setRangeM(widerRangeM)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    hint: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    texts: { flexGrow: 1, flexBasis: 140, gap: 2 },
  }),
);
