import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/stores/toastStore';

/** Fills in the draft's location with the current city, unless it has been filled in or typed. */
export function useLocationAutofill(): { isPermissionRefused: boolean } {
  const { locationService } = useServices();
  const { draftStore } = useSession();
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);

  useEffect(() => {
    let isMounted = true;
    const isUnset = (): boolean => draftStore.state.getState().details.locationName === null;
    async function fillLocation(): Promise<void> {
      const result = await locationService.getCurrentCity();
      if (!isMounted) return;
      if (result.status === 'refused') setIsPermissionRefused(true);
      else if (isUnset()) await draftStore.updateDetails({ locationName: result.cityName });
    }
    if (isUnset()) fillLocation().catch(showErrorToast);
    return () => {
      isMounted = false;
    };
  }, [locationService, draftStore]);

  return { isPermissionRefused };
}
