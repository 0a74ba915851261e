import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getConversationLink } from '@/domain/links/appLinks';
import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import type { ApiClient } from '@/services/api/createApiClient';
import { withTimeout } from '@/services/api/withTimeout';
import { showToast } from '@/stores/toastStore';

const TOKEN_REMOVAL_TIMEOUT_MS = 5000;

/** Push is an extra to whatever the user was doing. A registration that fails is repeated at the next launch. */
function registerToken(api: ApiClient, tokenPromise: Promise<DeviceToken | null>): Promise<boolean> {
  return tokenPromise
    .then(async (deviceToken) => {
      if (deviceToken) await api.notifications.registerToken.mutate(deviceToken);
      return deviceToken !== null;
    })
    .catch(() => false);
}

/** Returns a function that asks for the permission, on first use, and registers the device. */
export function useEnablePush(): () => void {
  const { pushService } = useServices();
  const { api, queryClient } = useSession();
  // As a query, it runs once for the session however many follows and messages call it.
  return () =>
    void queryClient.prefetchQuery({
      queryKey: ['pushRegistration'],
      queryFn: () => registerToken(api, pushService.register()),
      staleTime: Infinity,
      meta: { isPersisted: false },
    });
}

/** Returns a function that removes the device's token from the account, and makes it invalid in case that fails. */
export function useDisablePush(): () => Promise<void> {
  const { pushService } = useServices();
  const { api } = useSession();
  return async () => {
    // Without a connection, iOS leaves a token request pending.
    const removal = pushService
      .getToken()
      .then((deviceToken) => deviceToken && api.notifications.removeToken.mutate(deviceToken));
    await Promise.allSettled([withTimeout(removal, TOKEN_REMOVAL_TIMEOUT_MS)]);
    await Promise.allSettled([pushService.unregister()]);
  };
}

/** Keeps the token current, shows a push that arrives in the app, and opens the target of a tapped one. */
export function usePushHandling(): void {
  const { pushService } = useServices();
  const { api, trpc, queryClient } = useSession();
  const navigation = useNavigation();
  const openLink = useOpenLink();

  const handleOpen = useEffectEvent(({ link }: PushPayload) => openLink(link));
  const handleReceive = useEffectEvent(({ body, link }: PushPayload) => {
    for (const filter of [trpc.notifications.pathFilter(), trpc.events.pathFilter(), trpc.live.pathFilter()])
      void queryClient.invalidateQueries(filter);
    const route = navigation.getState()?.routes.at(-1);
    const isConversationOpen =
      route?.name === 'Conversation' &&
      link === getConversationLink((route.params as { accountId: string }).accountId);
    if (!isConversationOpen)
      showToast({ message: body, action: { label: 'Open', onPress: () => openLink(link) } });
  });

  useEffect(() => {
    void registerToken(api, pushService.getToken());
    const stopFunctions = [
      pushService.onReceive((payload) => handleReceive(payload)),
      pushService.onOpen((payload) => handleOpen(payload)),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [api, pushService]);
}
