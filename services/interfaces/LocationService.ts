import type { Coordinates } from '@/domain/cities/cities';
/** `cityName` is empty if the position or its city is not known. */
type CityResult = { status: 'granted'; cityName: string } | { status: 'refused' };

export type CoordinatesResult = { status: 'granted'; coordinates: Coordinates } | { status: 'refused' };

export interface LocationService {
  /** Requests the permission on first use. */
  getCurrentCity(): Promise<CityResult>;
  /** Requests the permission on first use. Rejects if the position cannot be found. */
  getCoordinates(): Promise<CoordinatesResult>;
}
