import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationView } from '@/domain/notifications/notifications';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/queries/useRefetchOnFocus';
import { useSession } from '@/hooks/session/useSession';

export function useUnreadNotificationCount(): number {
  const options = useSession().trpc.notifications.countUnread.queryOptions();
  useRefetchOnFocus(options.queryKey);
  return useQuery(options).data ?? 0;
}

/** Showing the list marks it read. Its rows keep their unread mark until the next visit. */
export function useNotificationsQuery(): PagedQuery<NotificationView> {
  const { api, trpc, queryClient } = useSession();
  const pagedQuery = usePagedQuery(
    trpc.notifications.listNotifications.infiniteQueryOptions({}, PAGE_OPTIONS),
  );
  // If this fails, the badge stays and the next visit marks the list again.
  const { mutate: markRead } = useMutation({
    mutationFn: (untilMs: number) => api.notifications.markRead.mutate({ untilMs }),
    onSuccess: () => queryClient.invalidateQueries(trpc.notifications.countUnread.queryFilter()),
  });

  const newestUnreadMs = pagedQuery.items.find(({ isUnread }) => isUnread)?.createdAtMs;
  useEffect(() => {
    if (newestUnreadMs !== undefined) markRead(newestUnreadMs);
  }, [newestUnreadMs, markRead]);
  return pagedQuery;
}
