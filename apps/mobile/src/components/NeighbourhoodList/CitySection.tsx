import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { Neighbourhood } from '../../services/apiTypes';
import type { CityGroup } from '../../utils/neighbourhoods';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SectionHeader } from '../SectionHeader';

const COLLAPSED_COUNT = 12;

interface CitySectionProps {
  group: CityGroup;
  isCollapsible: boolean;
  selectedId: string | undefined;
  onSelect: (neighbourhood: Neighbourhood) => void;
}

export function CitySection({
  group: { city, neighbourhoods },
  isCollapsible,
  selectedId,
  onSelect,
}: CitySectionProps): ReactElement {
  const { t } = useTranslation('home');
  const localizeName = useLocalizedName();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = city || t('picker.otherCity');
  const canToggle = isCollapsible && neighbourhoods.length > COLLAPSED_COUNT;
  // The server lists a city's best-known neighbourhoods first. A full list is easier to scan by name.
  const visible =
    canToggle && !isExpanded
      ? neighbourhoods.filter(({ id }, index) => index < COLLAPSED_COUNT || id === selectedId)
      : [...neighbourhoods].sort((first, second) =>
          localizeName(first.name).localeCompare(localizeName(second.name)),
        );
  const toggleAction = {
    label: isExpanded
      ? t('picker.showFewer')
      : t('picker.showAll', { total: neighbourhoods.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View role="radiogroup" aria-label={title}>
      <SectionHeader title={title} action={canToggle ? toggleAction : undefined} />
      <ChipRow layout="wrap">
        {visible.map((neighbourhood) => (
          <Chip
            key={neighbourhood.id}
            role="radio"
            label={localizeName(neighbourhood.name)}
            isSelected={neighbourhood.id === selectedId}
            onPress={() => onSelect(neighbourhood)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
