import type { TimelineItem } from '@/domain/media/mediaViews';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/queries/useRefetchOnFocus';
import { useSession } from '@/hooks/session/useSession';

export function useTimelineQuery(): PagedQuery<TimelineItem> {
  const options = useSession().trpc.timeline.listPosts.infiniteQueryOptions({}, PAGE_OPTIONS);
  useRefetchOnFocus(options.queryKey);
  return usePagedQuery(options);
}
