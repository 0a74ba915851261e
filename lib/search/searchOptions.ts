import type { AccountType } from '@/domain/accounts/accountSchemas';
import type { City, Coordinates } from '@/domain/cities/cities';
import type { SearchFilters, SearchOrder } from '@/domain/search/searchSchemas';
import { joinDetails } from '@/lib/formatting/numbers';

/** What the filter sheet edits. */
export interface SearchOptions {
  keywords: string;
  accountType: AccountType | null;
  origin: { city: City } | { coordinates: Coordinates } | null;
  radiusKm: number;
  order: SearchOrder;
}

export const DEFAULT_SEARCH_OPTIONS: SearchOptions = {
  keywords: '',
  accountType: null,
  origin: null,
  radiusKm: 0,
  order: 'relevance',
};

export const SEARCH_ORDER_LABELS: Record<SearchOrder, string> = {
  relevance: 'Best match',
  distance: 'Nearest',
  followers: 'Most fans',
};

/** Two decimals are about 1 km, which is all that a search of city centres needs to know. */
function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}

export function createSearchFilters(
  text: string,
  { keywords, accountType, origin, radiusKm, order }: SearchOptions,
): SearchFilters {
  const area =
    origin &&
    ('city' in origin
      ? { cityId: origin.city.id, radiusKm }
      : { coordinates: roundCoordinates(origin.coordinates), radiusKm });
  return { text, keywords, accountType, area, order };
}

export function getAreaLabel({ origin, radiusKm }: SearchOptions): string | null {
  return (
    origin && joinDetails('city' in origin ? origin.city.name : 'Near me', radiusKm > 0 && `${radiusKm} km`)
  );
}

export function hasSearchFilters({ keywords, accountType, origin }: SearchOptions): boolean {
  return keywords.trim() !== '' || accountType !== null || origin !== null;
}
