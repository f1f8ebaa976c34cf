import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import type { Coordinates } from '../../platform/types';
import type { RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';

interface DuplicateListProps {
  duplicates: RestaurantSummary[];
  pin: Coordinates;
  onOpen: (restaurantId: string) => void;
  onChoose: (restaurantId: string) => void;
}

export function DuplicateList({
  duplicates,
  pin,
  onOpen,
  onChoose,
}: DuplicateListProps): ReactElement {
  const { t } = useTranslation(['restaurant', 'search']);
  const { formatCategory } = useFormatters();

  return (
    <Card padding="rows" aria-live="polite">
      <SectionHeader
        title={t('add.duplicates')}
        subtitle={t('add.duplicatesMessage')}
        style={styles.header}
      />
      <DividedRows>
        {duplicates.map((duplicate) => (
          <RankRow
            key={duplicate.id}
            leading={
              <RestaurantArtwork category={duplicate.category} photoUrl={duplicate.photoUrl} />
            }
            title={duplicate.name}
            subtitle={joinMetadata(
              duplicate.isClosed ? t('search:closed') : formatCategory(duplicate.category),
              formatDistance(computeDistanceMeters(pin, duplicate)),
              duplicate.address,
            )}
            trailing={
              <Button
                label={t('add.chooseDuplicate')}
                aria-label={t('add.chooseDuplicateLabel', { name: duplicate.name })}
                size="small"
                onPress={() => onChoose(duplicate.id)}
              />
            }
            onPress={() => onOpen(duplicate.id)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs } });
