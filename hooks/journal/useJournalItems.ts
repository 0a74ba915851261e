import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTodayDate } from './useTodayDate';
import { useSession } from '@/hooks/session/useSession';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { mergePendingItems } from '@/lib/journal/mergePendingItems';
import type { MediaEntry } from '@/lib/media/pageEviction';
import type { UploadQueueState } from '@/stores/uploads/UploadStore';
import type { UploadItem, UploadPost } from '@/stores/uploads/uploadRecords';

type PendingItem = UploadItem & { journalDate: string };
export type JournalItem = MediaEntry | PendingItem;

export function isPendingItem(item: JournalItem): item is PendingItem {
  return 'fileName' in item;
}

function isListedPost(post: UploadPost | undefined, albumId: string | undefined): boolean {
  return post?.purpose === 'post' && (albumId === undefined || post.details.albumId === albumId);
}

function listPendingIds({ items, posts }: UploadQueueState, albumId: string | undefined): string[] {
  return [...items.values()]
    .filter(({ postId, status }) => status !== 'cancelled' && isListedPost(posts.get(postId), albumId))
    .map(({ id }) => id);
}

/**
 * Adds the member's queued items to `media`, under today's date. `albumId` limits them to that album.
 * The result does not change with an upload's status or progress, which its tile follows itself.
 */
export function useJournalItems(
  media: MediaEntry[],
  shouldIncludePending: boolean,
  albumId?: string,
): JournalItem[] {
  const todayDate = useTodayDate();
  const { uploadStore } = useSession();
  const pendingIds = useUploadState(
    useShallow((state) => (shouldIncludePending ? listPendingIds(state, albumId) : [])),
  );

  return useMemo(() => {
    if (pendingIds.length === 0) return media;
    // The queue has the newest post last.
    const pendingItems = pendingIds
      .flatMap((id) => uploadStore.getItem(id) ?? [])
      .map((item) => ({ ...item, journalDate: todayDate }))
      .reverse();
    return mergePendingItems(pendingItems, media, todayDate);
  }, [media, pendingIds, uploadStore, todayDate]);
}
