import { useMemo } from 'react';
import { getJournalDate, isValidTimeZone } from '@/domain/journal/journalDate';
import type { MediaView } from '@/domain/media/mediaViews';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { getDeviceTimeZone } from '@/lib/formatting/timeZones';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

export type PendingItem = UploadItem & { journalDate: string };
export type JournalItem = MediaView | PendingItem;

export function isPendingItem(item: JournalItem): item is PendingItem {
  return 'fileName' in item;
}

/** Today's date in the signed-in member's time zone. */
export function useTodayDate(): string {
  const { timeZone } = useOwnAccount().settings;
  return getJournalDate(new Date(), isValidTimeZone(timeZone) ? timeZone : getDeviceTimeZone());
}

/** Puts the member's queued items, newest post first, under today's date and before `media`. */
export function useJournalItems(media: MediaView[], shouldIncludePending: boolean): JournalItem[] {
  const todayDate = useTodayDate();
  const uploadItems = useUploadState((state) => state.items);
  const posts = useUploadState((state) => state.posts);

  return useMemo(() => {
    if (!shouldIncludePending || uploadItems.size === 0) return media;
    const readyIds = new Set(media.map(({ id }) => id));
    const getPostTime = (item: UploadItem): number => posts.get(item.postId)?.createdAtMs ?? 0;
    const pendingItems = [...uploadItems.values()]
      .filter(
        (item) =>
          posts.get(item.postId)?.purpose === 'post' && item.status !== 'cancelled' && !readyIds.has(item.id),
      )
      .sort((first, second) => getPostTime(second) - getPostTime(first))
      .map((item) => ({ ...item, journalDate: todayDate }));
    return [...pendingItems, ...media];
  }, [media, shouldIncludePending, uploadItems, posts, todayDate]);
}
