import type { LocalizedName, Neighbourhood } from '../services/apiTypes';
import { normalizeSearchText } from './normalizeSearchText';

export interface CityGroup {
  city: string;
  neighbourhoods: Neighbourhood[];
}

/** Keeps the neighbourhoods whose name or city contains `searchText`, in either language. */
export function filterNeighbourhoods(
  neighbourhoods: Neighbourhood[],
  searchText: string,
): Neighbourhood[] {
  const normalizedText = normalizeSearchText(searchText);
  return neighbourhoods.filter(({ name, city }) =>
    [name.en, name.ko, city.en, city.ko].some((text) =>
      normalizeSearchText(text).includes(normalizedText),
    ),
  );
}

/** Keeps the order of `neighbourhoods`, for the cities and within each. */
export function groupByCity(
  neighbourhoods: Neighbourhood[],
  localizeName: (name: LocalizedName) => string,
): CityGroup[] {
  const groups = new Map<string, CityGroup>();
  for (const neighbourhood of neighbourhoods) {
    const city = localizeName(neighbourhood.city);
    const group = groups.get(city) ?? { city, neighbourhoods: [] };
    group.neighbourhoods.push(neighbourhood);
    groups.set(city, group);
  }
  return [...groups.values()];
}
