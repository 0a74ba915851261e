import { z } from 'zod';
import { accountTypeSchema } from '@/domain/accounts/accountSchemas';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { cityIdSchema, coordinatesSchema } from '@/domain/cities/cities';
import { MAX_SEARCH_LENGTH, MAX_SEARCH_RADIUS_KM } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';

export const SEARCH_ORDERS = ['relevance', 'distance', 'followers'] as const;
export type SearchOrder = (typeof SEARCH_ORDERS)[number];

const radiusSchema = z
  .number()
  .min(0)
  .max(MAX_SEARCH_RADIUS_KM, `Choose a distance of up to ${MAX_SEARCH_RADIUS_KM} km.`);
const searchTextSchema = z.string().max(MAX_SEARCH_LENGTH).default('');

export const searchFiltersSchema = z.object({
  /** Each word starts a word of the name or handle, or is a keyword. */
  text: searchTextSchema,
  /** Each word is a keyword. */
  keywords: searchTextSchema,
  accountType: accountTypeSchema.nullish(),
  /** A radius of 0 around a city selects that city. */
  area: z
    .union([
      z.object({ cityId: cityIdSchema, radiusKm: radiusSchema }),
      z.object({ coordinates: coordinatesSchema, radiusKm: radiusSchema }),
    ])
    .nullish(),
  /** Without an area, `distance` orders like `followers`. */
  order: z.enum(SEARCH_ORDERS).default('relevance'),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export interface SearchResult extends ProfileView {
  distanceKm: number | null;
  publicMedia: MediaView[];
}
