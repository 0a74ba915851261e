import { getCitySearchName, type City, type Coordinates } from '@/domain/cities/cities';
import { ApiError } from '@/functions/src/api/errors';

const SUGGESTION_COUNT = 8;

interface IndexedCity extends City, Coordinates {
  /** The city's own name first. */
  searchNames: string[];
}

let citiesPromise: Promise<Map<string, IndexedCity>> | undefined;

/** Loads the list on first use, since most requests never need it. */
export function loadCities(): Promise<Map<string, IndexedCity>> {
  citiesPromise ??= import('@/functions/generated/cities').then(
    ({ CITY_ROWS }) =>
      new Map(
        CITY_ROWS.map(([id, name, region, latitude, longitude, timeZone, searchNames]) => [
          id,
          { id, name, region, latitude, longitude, timeZone, searchNames },
        ]),
      ),
  );
  return citiesPromise;
}

export async function requireCity(cityId: string): Promise<IndexedCity> {
  const city = (await loadCities()).get(cityId);
  if (city) return city;
  throw new ApiError({
    code: 'BAD_REQUEST',
    message: `cityId ${cityId} is not in the city list`,
    userMessage: 'Choose a city from the list.',
  });
}

export function createCityView({ id, name, region, timeZone }: City): City {
  return { id, name, region, timeZone };
}

/** Text after a comma narrows by region: "springfield, il". Exact names come first, then larger cities. */
export async function suggestCities(text: string): Promise<City[]> {
  const [name = '', region = ''] = text.split(',').map(getCitySearchName);
  if (name === '') return [];
  const matches = [...(await loadCities()).values()].filter(
    (city) =>
      city.searchNames.some((searchName) => searchName.startsWith(name)) &&
      getCitySearchName(city.region).includes(region),
  );
  const exactMatches = matches.filter(({ searchNames }) => searchNames.includes(name));
  const ownNameMatches = matches.filter(({ searchNames }) => searchNames[0]?.startsWith(name));
  return [...new Set([...exactMatches, ...ownNameMatches, ...matches])]
    .slice(0, SUGGESTION_COUNT)
    .map(createCityView);
}
