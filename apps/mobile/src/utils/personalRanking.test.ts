import { createVisit } from '../../test/visits';
import type { PositionUpdate } from '../services/apiTypes';
import type { QueuedPositionUpdate } from '../services/queuedMutation';
import { buildPersonalRanking } from './personalRanking';

const visits = [createVisit('a', 1), createVisit('b', 2), createVisit('c', 3), createVisit('new')];

function createUpdate(visitId: string, fields: Partial<PositionUpdate>): QueuedPositionUpdate {
  const update = { mutationId: visitId, fallbackIndex: 0, shouldCreatePost: false, ...fields };
  return { type: 'position', visitId, update };
}

function listRankedIds(...updates: QueuedPositionUpdate[]): string[] {
  return buildPersonalRanking(visits, updates).ranked.map(({ id }) => id);
}

describe('buildPersonalRanking', () => {
  it('keeps the identity of a visit whose position is unchanged', () => {
    const actual = buildPersonalRanking(visits, [createUpdate('new', { previousVisitId: 'a' })]);

    expect(actual.ranked[0]).toBe(visits[0]);
  });

  it.each([
    ['first without a previous visit', { previousVisitId: null }, ['new', 'a', 'b', 'c']],
    [
      'after the previous visit',
      { previousVisitId: 'a', nextVisitId: 'c' },
      ['a', 'new', 'b', 'c'],
    ],
    [
      'before the next visit',
      { previousVisitId: 'gone', nextVisitId: 'c' },
      ['a', 'b', 'new', 'c'],
    ],
    ['at the clamped index', { previousVisitId: 'gone', fallbackIndex: 9 }, ['a', 'b', 'c', 'new']],
  ])('inserts a visit %s', (_, fields, expected) => {
    expect(listRankedIds(createUpdate('new', fields))).toEqual(expected);
  });

  it('moves a ranked visit', () => {
    expect(listRankedIds(createUpdate('a', { previousVisitId: 'c' }))).toEqual(['b', 'c', 'a']);
  });

  it('ignores an update to a removed visit', () => {
    expect(listRankedIds(createUpdate('gone', {}))).toEqual(['a', 'b', 'c']);
  });

  it('is unchanged by an update that the visits already include', () => {
    const update = createUpdate('new', { previousVisitId: 'a' });
    const expected = buildPersonalRanking(visits, [update]);

    expect(buildPersonalRanking(expected.ranked, [update])).toEqual(expected);
  });

  it('closes the gap that a removed visit leaves', () => {
    const { ranked } = buildPersonalRanking([visits[0], visits[2]], []);

    expect(ranked.map(({ position }) => position)).toEqual([1, 2]);
  });

  it('shows the confirmed name of a restaurant that was not public', () => {
    const visit = createVisit('private');
    visit.restaurant.isPublic = false;

    const { ranked } = buildPersonalRanking(
      [visit],
      [createUpdate('private', { restaurantName: 'Golmok' })],
    );

    expect(ranked[0].restaurant.name).toBe('Golmok');
  });
});
