import type { Category, Dish } from '../../services/apiTypes';
import { listSuggestedDishes, searchDishes } from './dishSelection';

function createDish(en: string, ko: string, category: Category, aliases: string[] = []): Dish {
  return { id: en.toLowerCase(), name: { en, ko }, category, aliases };
}

const kalguksu = createDish('Kalguksu', '칼국수', 'noodles', ['knife-cut noodles']);
const guksu = createDish('Guksu', '국수', 'noodles');
const mandu = createDish('Mandu', '만두', 'korean');
const pizza = createDish('Pizza', '피자', 'western');
const allDishes = [kalguksu, guksu, mandu, pizza];

describe('listSuggestedDishes', () => {
  it('lists tagged, category and selected dishes in that order, each once', () => {
    const actual = listSuggestedDishes({
      taggedDishes: [mandu, guksu],
      allDishes,
      category: 'noodles',
      selectedDishIds: ['pizza', 'mandu'],
    });

    expect(actual).toEqual([mandu, guksu, kalguksu, pizza]);
  });

  it('lists the common dishes of a category before its others', () => {
    const actual = listSuggestedDishes({
      taggedDishes: [],
      allDishes: [guksu, kalguksu],
      category: 'noodles',
      selectedDishIds: [],
    });

    expect(actual).toEqual([kalguksu, guksu]);
  });

  it('lists only the tagged dishes for the category other', () => {
    const actual = listSuggestedDishes({
      taggedDishes: [mandu],
      allDishes: [mandu, createDish('Hotteok', '호떡', 'other')],
      category: 'other',
      selectedDishIds: [],
    });

    expect(actual).toEqual([mandu]);
  });
});

describe('searchDishes', () => {
  it.each([
    ['an alias, ignoring case and separators', 'KNIFE cut', [kalguksu]],
    ['a prefix before a substring', '국수', [guksu, kalguksu]],
    ['a half-typed syllable', '칼구', [kalguksu]],
    ['nothing for an unknown name', '(ramen', []],
  ])('finds %s', (_, query, expected) => {
    expect(searchDishes(allDishes, query)).toEqual(expected);
  });
});
