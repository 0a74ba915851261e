import { useQuery } from '@tanstack/react-query';
import { handleSchema } from '@/domain/accounts/accountSchemas';
import { useServices } from '@/hooks/session/useServices';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { createAccountApiClient } from '@/stores/session/createAccountSession';

/** Returns null until the server has answered for the handle that `text` means. */
export function useHandleAvailability(text: string): { handle: string; isAvailable: boolean } | null {
  const services = useServices();
  const handle = handleSchema.safeParse(text).data ?? '';
  const debouncedHandle = useDebouncedValue(handle);
  const { data } = useQuery({
    queryKey: ['handleAvailability', debouncedHandle],
    queryFn: () =>
      createAccountApiClient(services, null).accounts.checkHandle.query({ handle: debouncedHandle }),
    enabled: debouncedHandle !== '',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return data && handle === debouncedHandle ? { handle, isAvailable: data.isAvailable } : null;
}
