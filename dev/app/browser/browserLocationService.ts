import type { LocationService } from '@/services/interfaces/LocationService';

/** A browser has no reverse geocoder, so the city is the one that names its time zone. */
export const browserLocationService: LocationService = {
  async getCurrentCity() {
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    if (permission.state === 'denied') return { status: 'refused' };
    const [, cityName = ''] = /\/([^/]+)$/.exec(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? [];
    return { status: 'granted', cityName: cityName.replaceAll('_', ' ') };
  },

  getCoordinates: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'granted', coordinates: { latitude, longitude } }),
        (error) =>
          error.code === error.PERMISSION_DENIED
            ? resolve({ status: 'refused' })
            : reject(new Error(error.message)),
      ),
    ),
};
