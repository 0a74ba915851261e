export type CityRow = [
  id: string,
  name: string,
  region: string,
  latitude: number,
  longitude: number,
  timeZone: string,
  searchNames: string[],
];

/** Largest city first. functions/scripts/generateCities.ts writes the data. */
export const CITY_ROWS: CityRow[];
