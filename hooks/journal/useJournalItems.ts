import { useMemo } from 'react';
import { useTodayDate } from './useTodayDate';
import type { MediaView } from '@/domain/media/mediaViews';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import type { UploadItem, UploadPost } from '@/stores/uploads/uploadRecords';

export type PendingItem = UploadItem & { journalDate: string };
export type JournalItem = MediaView | PendingItem;

export function isPendingItem(item: JournalItem): item is PendingItem {
  return 'fileName' in item;
}

function isListedPost(post: UploadPost | undefined, albumId: string | undefined): boolean {
  return post?.purpose === 'post' && (albumId === undefined || post.details.albumId === albumId);
}

/** Puts the member's queued items, newest post first, under today's date and before `media`. `albumId` limits them to that album. */
export function useJournalItems(
  media: MediaView[],
  shouldIncludePending: boolean,
  albumId?: string,
): JournalItem[] {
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
          isListedPost(posts.get(item.postId), albumId) &&
          item.status !== 'cancelled' &&
          !readyIds.has(item.id),
      )
      .sort((first, second) => getPostTime(second) - getPostTime(first))
      .map((item) => ({ ...item, journalDate: todayDate }));
    return [...pendingItems, ...media];
  }, [media, shouldIncludePending, albumId, uploadItems, posts, todayDate]);
}
