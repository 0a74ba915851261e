import { distanceBetween } from 'geofire-common';
import { getKnownCitiesRef } from './searchDocuments';
import type { SearchFilters } from '@/domain/search/searchSchemas';
import { loadCities, requireCity } from '@/functions/src/cities/cityIndex';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The distance in km of each city in the area that has accounts, by city id, nearest first. */
type CityDistances = Map<string, number>;

export async function readCityDistances(
  { firestore }: ServerServices,
  area: NonNullable<SearchFilters['area']>,
): Promise<CityDistances> {
  const origin = 'cityId' in area ? await requireCity(area.cityId) : area.coordinates;
  const cities = await loadCities();
  const knownCityIds = (await getKnownCitiesRef(firestore).get()).data()?.cityIds ?? [];
  return new Map(
    knownCityIds
      .flatMap((cityId) => cities.get(cityId) ?? [])
      .map(
        (city) =>
          [
            city.id,
            distanceBetween([origin.latitude, origin.longitude], [city.latitude, city.longitude]),
          ] as const,
      )
      .filter(([, distanceKm]) => distanceKm <= area.radiusKm)
      .sort(
        ([firstId, firstKm], [secondId, secondKm]) => firstKm - secondKm || firstId.localeCompare(secondId),
      ),
  );
}
