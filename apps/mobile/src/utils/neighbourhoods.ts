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

/** Orders cities by descending size, and the neighbourhoods of each by name. */
export function groupByCity(
  neighbourhoods: Neighbourhood[],
  localizeName: (name: LocalizedName) => string,
): CityGroup[] {
  const byName = [...neighbourhoods].sort((first, second) =>
    localizeName(first.name).localeCompare(localizeName(second.name)),
  );
  const groups = new Map<string, CityGroup>();
  for (const neighbourhood of byName) {
    const city = localizeName(neighbourhood.city);
    const group = groups.get(city) ?? { city, neighbourhoods: [] };
    group.neighbourhoods.push(neighbourhood);
    groups.set(city, group);
  }
  return [...groups.values()].sort(
    (first, second) => second.neighbourhoods.length - first.neighbourhoods.length,
  );
}
