import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { illustrations } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { ArtworkTile } from './ArtworkTile';
import { Card } from './Card';
import { DividedRows } from './DividedRows';
import { Text } from './Text';

const RULES = [
  { name: 'honest', artwork: illustrations.ranking },
  { name: 'kind', artwork: illustrations.favourite },
  { name: 'privacy', artwork: illustrations.camera },
  { name: 'report', artwork: illustrations.moderation },
] as const;

export function CommunityRuleList(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View style={styles.list}>
      <Card padding="rows">
        <DividedRows>
          {RULES.map(({ name, artwork }) => (
            <View key={name} accessible style={styles.rule}>
              <ArtworkTile artwork={artwork} size={44} />
              <View style={styles.texts}>
                <Text variant="row">{t(`rules.${name}.title`)}</Text>
                <Text color="secondaryText">{t(`rules.${name}.body`)}</Text>
              </View>
            </View>
          ))}
        </DividedRows>
      </Card>
      <Text variant="metadata" color="secondaryText">
        {t('rules.enforcement')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  rule: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
