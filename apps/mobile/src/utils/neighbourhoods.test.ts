import type { Neighbourhood } from '../services/apiTypes';
import { filterNeighbourhoods, groupByCity } from './neighbourhoods';

const SEOUL = { en: 'Seoul', ko: '서울' };
const BUSAN = { en: 'Busan', ko: '부산' };
const NEIGHBOURHOODS: Neighbourhood[] = [
  { id: 'haeundae', name: { en: 'Haeundae', ko: '해운대' }, city: BUSAN, lat: 35.16, lng: 129.16 },
  { id: 'seongsu', name: { en: 'Seongsu', ko: '성수' }, city: SEOUL, lat: 37.54, lng: 127.06 },
  { id: 'euljiro', name: { en: 'Euljiro', ko: '을지로' }, city: SEOUL, lat: 37.57, lng: 126.99 },
];

const listIds = (neighbourhoods: Neighbourhood[]) => neighbourhoods.map(({ id }) => id);

describe('filterNeighbourhoods', () => {
  it.each([
    ['EUL ji', ['euljiro']],
    ['성수', ['seongsu']],
    ['busan', ['haeundae']],
    ['', ['haeundae', 'seongsu', 'euljiro']],
  ])('matches %j against names and cities', (searchText, expected) => {
    expect(listIds(filterNeighbourhoods(NEIGHBOURHOODS, searchText))).toEqual(expected);
  });
});

describe('groupByCity', () => {
  it('groups in the given order', () => {
    const actual = groupByCity(NEIGHBOURHOODS, (name) => name.en);

    expect(actual.map((group) => [group.city, listIds(group.neighbourhoods)])).toEqual([
      ['Busan', ['haeundae']],
      ['Seoul', ['seongsu', 'euljiro']],
    ]);
  });
});
