import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { StatusPill } from '../../components/StatusPill';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useProximityLabel } from '../../hooks/useProximityLabel';
import type { SearchResult } from '../../services/apiTypes';
import { joinMetadata } from '../../utils/joinMetadata';

const NARROW_WINDOW_WIDTH = 350;

interface SearchResultRowProps {
  result: SearchResult;
  /** The restaurant's position in the user's ranking, if it is there. */
  ownPosition: number | undefined;
  onOpen: () => void;
  onRegister: () => void;
}

export function SearchResultRow({
  result: { restaurant, matchedDish },
  ownPosition,
  onOpen,
  onRegister,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const formatProximity = useProximityLabel();
  const { name, category, photoUrl, neighbourhood, neighbourhoodRank } = restaurant;
  const scope = localizeName(neighbourhood.name);

  const renderTrailing = () => {
    if (restaurant.isClosed) {
      return <StatusPill label={t('closed')} tone="error" style={styles.pill} />;
    }
    if (ownPosition !== undefined) {
      const label = t('ownPosition', { position: ownPosition });
      return <StatusPill label={label} tone="primary" style={styles.pill} />;
    }
    const label = t('beenHereLabel', { name });
    return isLargeText || isNarrow ? (
      <IconButton icon={faPlus} variant="round" label={label} onPress={onRegister} />
    ) : (
      <Button
        label={t('beenHere')}
        aria-label={label}
        variant="secondary"
        size="small"
        onPress={onRegister}
      />
    );
  };

  return (
    <RankRow
      leading={
        <RestaurantArtwork category={category} dishId={matchedDish?.id} photoUrl={photoUrl} />
      }
      title={name}
      subtitle={[
        joinMetadata(
          matchedDish ? localizeName(matchedDish.name) : formatCategory(category),
          formatProximity(restaurant, 'minutes'),
        ),
        neighbourhoodRank ? t('common:units.rankIn', { rank: neighbourhoodRank, scope }) : scope,
      ].join('\n')}
      trailing={renderTrailing()}
      onPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
