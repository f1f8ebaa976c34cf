import type { MapPin } from '../src/services/apiTypes';

export function createMapPin(fields: Pick<MapPin, 'name' | 'lat' | 'lng'>): MapPin {
  return {
    id: fields.name,
    category: 'noodles',
    neighbourhood: { id: 'euljiro', name: { en: 'Euljiro', ko: '을지로' } },
    neighbourhoodRank: 1,
    rankerCount: 3,
    ...fields,
  };
}
