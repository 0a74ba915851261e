import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/stores/toastStore';

const QUERY_KEY = ['pushPermission'];

/** `status` is `refused` only after `requestPermission` has been tried, since the system may never ask again. */
export function usePushPermission(): { status: 'on' | 'off' | 'refused'; requestPermission: () => void } {
  const { pushService } = useServices();
  const { api, queryClient } = useSession();
  const tokenQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.getToken(),
    meta: { isPersisted: false },
  });
  const mutation = useMutation({
    mutationFn: async () => {
      const deviceToken = await pushService.register();
      if (deviceToken) await api.notifications.registerToken.mutate(deviceToken);
      queryClient.setQueryData(QUERY_KEY, deviceToken);
    },
    onError: (error) => showErrorToast(error),
  });
  const offStatus = mutation.isSuccess ? 'refused' : 'off';
  return { status: tokenQuery.data === null ? offStatus : 'on', requestPermission: () => mutation.mutate() };
}
