import { createImportItem, IMPORT_ID, NO_POSITION } from '../../../test/imports';
import { createVisit } from '../../../test/visits';
import type { Visit } from '../../services/apiTypes';
import { buildQueueEntries } from './queueEntries';

const ORIGIN = { lat: 37.5, lng: 127 };

function createVisitAt(name: string, lat: number): Visit {
  const visit = createVisit(name);
  return { ...visit, restaurant: { ...visit.restaurant, lat, lng: ORIGIN.lng } };
}

const farVisit = createVisitAt('far', 37.6);
const nearVisit = createVisitAt('near', 37.51);

it('orders the visits by distance', () => {
  const actual = buildQueueEntries([farVisit, nearVisit], [], ORIGIN);

  expect(actual.map(({ key }) => key)).toEqual(['near', 'far']);
});

it('keeps the order of the visits without an origin', () => {
  const actual = buildQueueEntries([farVisit, nearVisit], [], null);

  expect(actual.map(({ key }) => key)).toEqual(['far', 'near']);
});

it('lists a pending item last, whatever its approximate position', () => {
  const item = createImportItem({ ...NO_POSITION, approximatePosition: ORIGIN });

  const actual = buildQueueEntries([farVisit], [{ importId: IMPORT_ID, item }], ORIGIN);

  expect(actual.map(({ type }) => type)).toEqual(['visit', 'pending']);
});
