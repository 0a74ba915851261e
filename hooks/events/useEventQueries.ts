import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProfileView } from '@/domain/accounts/accountViews';
import type { EventListName, RsvpAnswer } from '@/domain/events/eventSchemas';
import type { EventSummary, EventView } from '@/domain/events/eventViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/queries/useRefetchOnFocus';
import { useSession } from '@/hooks/session/useSession';

export function useEventListQuery(listName: EventListName): PagedQuery<EventSummary> {
  const { trpc } = useSession();
  useRefetchOnFocus(trpc.events.listEvents.pathKey());
  return usePagedQuery(trpc.events.listEvents.infiniteQueryOptions({ listName }, PAGE_OPTIONS));
}

export function useHostEventsQuery(hostId: string, viewAs?: PreviewViewer): PagedQuery<EventSummary> {
  return usePagedQuery(
    useSession().trpc.events.listHostEvents.infiniteQueryOptions({ hostId, viewAs }, PAGE_OPTIONS),
  );
}

export function useEventQuery(eventId: string): UseQueryResult<EventView, unknown> {
  return useQuery(useSession().trpc.events.getEvent.queryOptions({ eventId }));
}

export function useRespondentsQuery(eventId: string, answer: RsvpAnswer): PagedQuery<ProfileView> {
  return usePagedQuery(
    useSession().trpc.events.listRespondents.infiniteQueryOptions({ eventId, answer }, PAGE_OPTIONS),
  );
}
