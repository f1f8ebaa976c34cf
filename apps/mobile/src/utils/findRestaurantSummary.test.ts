import { createVisit } from '../../test/visits';
import { findRestaurantSummary } from './findRestaurantSummary';

const visit = createVisit('Dalbit');

describe('findRestaurantSummary', () => {
  it('finds a summary nested in a response', () => {
    const actual = findRestaurantSummary([null, { visits: [visit] }], visit.restaurant.id);

    expect(actual).toEqual(visit.restaurant);
  });

  it('ignores another entity with the same id', () => {
    expect(findRestaurantSummary([visit], visit.id)).toBeUndefined();
  });

  it('completes a map pin', () => {
    const pin = { id: 'pin', name: 'Dalbit', rankerCount: 3 };

    expect(findRestaurantSummary({ pins: [pin] }, 'pin')).toMatchObject({
      address: '',
      isPublic: true,
    });
  });
});
