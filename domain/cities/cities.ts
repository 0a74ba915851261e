import { z } from 'zod';
import { splitSearchWords } from '@/domain/search/searchTokens';

export const cityIdSchema = z.string().regex(/^\d{1,10}$/);

export interface City {
  id: string;
  name: string;
  /** The country, with whatever tells the city from others of its name. */
  region: string;
  timeZone: string;
}

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export function getCitySearchName(text: string): string {
  return splitSearchWords(text).join(' ');
}
