import * as Location from 'expo-location';
import type { Coordinates } from '@/domain/cities/cities';
import type { LocationService } from '@/services/interfaces/LocationService';

const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

async function readCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

async function readCityName(): Promise<string> {
  const [address] = await Location.reverseGeocodeAsync(await readCoordinates());
  return address?.city ?? address?.subregion ?? address?.region ?? '';
}

export const deviceLocationService: LocationService = {
  async getCurrentCity() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'refused' };
    // Positioning fails indoors and geocoding fails offline. The user then types the location.
    return { status: 'granted', cityName: await readCityName().catch(() => '') };
  },

  async getCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? { status: 'granted', coordinates: await readCoordinates() } : { status: 'refused' };
  },
};
