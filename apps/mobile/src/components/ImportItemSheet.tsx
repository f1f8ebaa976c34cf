import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '../contexts/PlatformServicesContext';
import type { Coordinate, ImportItem, RestaurantSummary } from '../services/apiTypes';
import { illustrations, type Artwork } from '../theme/artwork';
import { getItemPosition } from '../utils/importItem';
import { MAX_RESTAURANT_NAME_LENGTH } from '../utils/restaurantLimits';
import { ArtworkTile } from './ArtworkTile';
import { DividedRows } from './DividedRows';
import { ImportSuggestionRow } from './ImportSuggestionRow';
import { PinPicker } from './PinPicker/PinPicker';
import { RankRow } from './RankRow';
import { RestaurantPicker } from './RestaurantPicker';
import { Sheet } from './Sheet/Sheet';

const TILE_SIZE = 44;

export interface ImportItemAction {
  label: string;
  description: string;
  artwork: Artwork;
  onPress: () => void;
}

interface ImportItemSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  item: ImportItem;
  suggestions: RestaurantSummary[];
  extraAction?: ImportItemAction;
  onLink: (restaurant: RestaurantSummary) => void;
  onPin: (position: Coordinate) => void;
}

/** The ways to identify an import item: one of its suggestions, a search, or a pin. */
export function ImportItemSheet({
  item,
  suggestions,
  extraAction,
  onLink,
  onPin,
  ...sheetProps
}: ImportItemSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const { map } = usePlatformServices();
  const [openPicker, setOpenPicker] = useState<'restaurant' | 'pin' | null>(null);
  const center = getItemPosition(item) ?? item.approximatePosition;

  const searchAction: ImportItemAction = {
    label: t('item.search'),
    description: t('item.searchDescription'),
    artwork: illustrations.search,
    onPress: () => setOpenPicker('restaurant'),
  };
  const pinAction: ImportItemAction = {
    label: t('item.pin'),
    description: t('item.pinDescription'),
    artwork: illustrations.location,
    onPress: () => setOpenPicker('pin'),
  };
  const actions = [searchAction, map.isAvailable ? pinAction : undefined, extraAction].filter(
    (action) => action !== undefined,
  );

  return (
    <>
      <Sheet {...sheetProps}>
        <DividedRows>
          {suggestions.map((restaurant) => (
            <ImportSuggestionRow
              key={restaurant.id}
              item={item}
              restaurant={restaurant}
              onPress={() => {
                sheetProps.onClose();
                onLink(restaurant);
              }}
            />
          ))}
          {actions.map(({ label, description, artwork, onPress }) => (
            <RankRow
              key={label}
              leading={<ArtworkTile artwork={artwork} shape="circle" size={TILE_SIZE} />}
              title={label}
              subtitle={description}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
        </DividedRows>
      </Sheet>
      <RestaurantPicker
        isOpen={openPicker === 'restaurant'}
        title={t('item.search')}
        initialQuery={item.name.slice(0, MAX_RESTAURANT_NAME_LENGTH)}
        center={center}
        onSelect={(restaurant) => {
          setOpenPicker(null);
          onLink(restaurant);
        }}
        onClose={() => setOpenPicker(null)}
      />
      <PinPicker
        isOpen={openPicker === 'pin'}
        title={item.name}
        initialCenter={center}
        isInitialCenterApproximate={!getItemPosition(item)}
        canUseCurrentLocation={false}
        onConfirm={(position) => {
          setOpenPicker(null);
          onPin(position);
        }}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
