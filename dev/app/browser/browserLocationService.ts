import type { LocationService } from '@/services/interfaces/LocationService';

/** A browser has no reverse geocoder, so the city is the one that names its time zone. */
export const browserLocationService: LocationService = {
  async getCurrentCity() {
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    if (permission.state === 'denied') return { status: 'refused' };
    const [, cityName = ''] = /\/([^/]+)$/.exec(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? [];
    return { status: 'granted', cityName: cityName.replaceAll('_', ' ') };
  },
};
