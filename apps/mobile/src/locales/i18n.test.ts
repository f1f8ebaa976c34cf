import { englishResources } from './englishResources';
import { i18n, selectLanguage } from './i18n';
import { koreanResources } from './koreanResources';

describe('selectLanguage', () => {
  it('returns the first supported language', () => {
    expect(selectLanguage(['ja-JP', 'ko-KR', 'en-US'])).toBe('ko');
  });

  it('returns English when no language is supported', () => {
    expect(selectLanguage(['fr-FR'])).toBe('en');
  });
});

describe('plurals without Intl.PluralRules', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en', 1, '1 place'],
    ['en', 2, '2 places'],
    ['ko', 1, '1곳'],
    ['ko', 2, '2곳'],
  ])('formats language %s with count %d as %s', (language, count, expected) => {
    expect(i18n.getFixedT(language)('units.restaurants', { count })).toBe(expected);
  });
});

describe('Korean resources', () => {
  /** Returns "key:variable" for each interpolation variable under resource. */
  function listVariables(resource: unknown, key = ''): string[] {
    if (typeof resource === 'string') {
      return [...resource.matchAll(/\{\{\s*(\w+)/g)].map((match) => `${key}:${match[1]}`);
    }
    return Object.entries(resource as object).flatMap(([name, child]) =>
      listVariables(child, `${key}.${name}`),
    );
  }

  it('keep every variable of the English text, except a count', () => {
    const koreanVariables = new Set(listVariables(koreanResources));

    const missingVariables = listVariables(englishResources).filter(
      (variable) => !variable.endsWith(':count') && !koreanVariables.has(variable),
    );

    expect(missingVariables).toEqual([]);
  });
});
