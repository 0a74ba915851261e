/** `cityName` is empty if the position or its city is not known. */
export type CityResult = { status: 'granted'; cityName: string } | { status: 'refused' };

export interface LocationService {
  /** Requests the permission on first use. */
  getCurrentCity(): Promise<CityResult>;
}
