import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { useLocation } from '../../contexts/LocationContext';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Home } from '../../services/apiTypes';

interface HomeHeaderProps {
  home?: Home;
  /** Replaces the neighbourhood's name, and the picker that it opens. */
  title?: string;
  onShare?: () => void;
}

export function HomeHeader({ home, title, onShare }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const localizeName = useLocalizedName();
  const { pickedNeighbourhood } = useLocation();
  const neighbourhood = home ? home.neighbourhood : pickedNeighbourhood;
  const name = neighbourhood ? localizeName(neighbourhood.name) : t('header.nearby');
  const pickerAction = {
    label: t('header.changeNeighbourhood', { name }),
    onPress: () => navigation.navigate('NeighbourhoodPicker'),
  };

  return (
    <LargeTitleHeader
      title={title ?? name}
      titleAction={title ? undefined : pickerAction}
      actions={
        <>
          <IconButton
            variant="round"
            icon={faMagnifyingGlass}
            label={t('common:actions.search')}
            onPress={() => navigation.navigate('Search')}
          />
          {onShare && (
            <IconButton
              variant="round"
              icon={faArrowUpFromBracket}
              label={t('common:actions.share')}
              onPress={onShare}
            />
          )}
        </>
      }
    />
  );
}
