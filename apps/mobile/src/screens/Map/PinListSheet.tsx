import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedRows } from '../../components/DividedRows';
import { Sheet } from '../../components/Sheet/Sheet';
import type { MapPin } from '../../services/apiTypes';
import { PinRow } from './PinRow';

interface PinListSheetProps {
  pins: MapPin[];
  isOpen: boolean;
  onSelect: (pin: MapPin) => void;
  onClose: () => void;
}

/** Lists the restaurants that share one spot, such as the floors of a building. */
export function PinListSheet({ pins, isOpen, onSelect, onClose }: PinListSheetProps): ReactElement {
  const { t } = useTranslation('map');

  return (
    <Sheet title={t('sameSpot', { count: pins.length })} isOpen={isOpen} onClose={onClose}>
      <DividedRows>
        {pins.map((pin) => (
          <PinRow key={pin.id} pin={pin} onPress={() => onSelect(pin)} />
        ))}
      </DividedRows>
    </Sheet>
  );
}
