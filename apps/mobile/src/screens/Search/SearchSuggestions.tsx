import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { GradientSurface } from '../../components/GradientSurface';
import { Pressable } from '../../components/Pressable';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { radii, spacing } from '../../theme/layout';

const SUGGESTED_DISHES = [
  { id: 'kalguksu', category: 'noodles' },
  { id: 'samgyeopsal', category: 'meat' },
  { id: 'sushi', category: 'japanese' },
  { id: 'pasta', category: 'western' },
  { id: 'gukbap', category: 'korean' },
  { id: 'mandu', category: 'korean' },
  { id: 'fried-chicken', category: 'bar' },
  { id: 'naengmyeon', category: 'noodles' },
  { id: 'coffee', category: 'cafe' },
] as const;

interface SearchSuggestionsProps {
  recentQueries: string[];
  onSelect: (query: string) => void;
  onClearRecent: () => void;
}

export function SearchSuggestions({
  recentQueries,
  onSelect,
  onClearRecent,
}: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const isLargeText = useIsLargeText();

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {recentQueries.length > 0 && (
        <>
          <SectionHeader
            title={t('recent')}
            action={{
              label: t('common:actions.clear'),
              'aria-label': t('clearRecent'),
              onPress: onClearRecent,
            }}
          />
          <ChipRow layout="wrap">
            {recentQueries.map((query) => (
              <Chip
                key={query}
                label={query}
                icon={faClockRotateLeft}
                onPress={() => onSelect(query)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <SectionHeader title={t('dishIdeas')} />
      <View style={styles.grid}>
        {SUGGESTED_DISHES.map(({ id, category }) => {
          const artwork = getFoodArtwork(category, id);
          const name = t(`dishes.${id}`);
          return (
            <Pressable
              key={id}
              onPress={() => onSelect(name)}
              style={[styles.cell, isLargeText && styles.wideCell]}
            >
              <GradientSurface tint={artwork.tint} style={styles.tile}>
                <ArtworkImage artwork={artwork} size={52} />
                <Text variant="label" align="center">
                  {name}
                </Text>
              </GradientSurface>
            </Pressable>
          );
        })}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  cell: { flexGrow: 1, flexBasis: 100 },
  wideCell: { flexBasis: 170 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.dialog,
  },
});
