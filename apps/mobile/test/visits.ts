import type { Visit } from '../src/services/apiTypes';

/** A visit with the id `name` to the restaurant `name-restaurant`. It is ranked if it has a position. */
export function createVisit(name: string, position?: number): Visit {
  return {
    id: name,
    restaurant: {
      id: `${name}-restaurant`,
      name,
      category: 'noodles',
      lat: 37.5663,
      lng: 126.991,
      address: '',
      neighbourhood: { id: 'euljiro', name: { en: 'Euljiro', ko: '을지로' } },
      rankerCount: 3,
      isClosed: false,
      isPublic: true,
    },
    status: position === undefined ? 'unranked' : 'ranked',
    position,
    note: '',
    memo: '',
    dishIds: [],
    hasPost: false,
    createdAt: '2026-05-13T03:00:00Z',
  };
}
