import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { ImportSource } from '../../services/apiTypes';
import { importSourceArtwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

interface SourceCardProps {
  source: ImportSource;
  onPress: () => void;
}

export function SourceCard({ source, onPress }: SourceCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const artwork = importSourceArtwork[source];
  const name = t(`sources.${source}`);
  const description = t(source === 'google' ? 'source.file' : 'source.link');

  return (
    <Pressable aria-label={name} accessibilityHint={description} onPress={onPress}>
      <GradientSurface tint={artwork.tint} style={styles.card}>
        <ArtworkImage artwork={artwork} size={52} />
        <View style={styles.texts}>
          <Text variant="section">{name}</Text>
          <Text variant="metadata" color="secondaryText">
            {description}
          </Text>
        </View>
        <View>
          <Icon icon={faChevronRight} size={14} color="secondaryText" />
        </View>
      </GradientSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
