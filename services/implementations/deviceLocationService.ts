import * as Location from 'expo-location';
import type { LocationService } from '@/services/interfaces/LocationService';

const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

async function readCityName(): Promise<string> {
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  const [address] = await Location.reverseGeocodeAsync(position.coords);
  return address?.city ?? address?.subregion ?? address?.region ?? '';
}

export const deviceLocationService: LocationService = {
  async getCurrentCity() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'refused' };
    // Positioning fails indoors and geocoding fails offline. The user then types the location.
    return { status: 'granted', cityName: await readCityName().catch(() => '') };
  },
};
