import type { ReactElement } from 'react';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { useProximityLabel } from '../../hooks/useProximityLabel';
import type { MapPin } from '../../services/apiTypes';
import { wrapMetadata } from '../../utils/wrapMetadata';
import { usePinLabels } from './usePinLabels';

interface PinRowProps {
  pin: MapPin;
  rank?: number;
  onPress: () => void;
}

export function PinRow({ pin, rank, onPress }: PinRowProps): ReactElement {
  const { formatSubtitle, formatRankerCount } = usePinLabels();
  const formatProximity = useProximityLabel();

  return (
    <RankRow
      rank={rank}
      leading={<RestaurantArtwork category={pin.category} />}
      title={pin.name}
      subtitle={wrapMetadata(formatSubtitle(pin))}
      metric={formatProximity(pin, 'minutes')}
      metricCaption={formatRankerCount(pin)}
      onPress={onPress}
    />
  );
}
