import type { MediaView } from '@/domain/media/mediaViews';
import { isLoadedMedia, type MediaEntry } from '@/lib/media/pageEviction';

interface PositionedItem {
  id: string;
  postId: string;
  selectionIndex: number;
}

/**
 * Puts the posts of `pendingItems` first, in that order. Their ready items join them in selection order,
 * so a tile keeps its position when its upload finishes.
 */
export function mergePendingItems<Pending extends PositionedItem>(
  pendingItems: Pending[],
  media: MediaEntry[],
  journalDate: string,
): (Pending | MediaEntry)[] {
  const postIds = [...new Set(pendingItems.map(({ postId }) => postId))];
  const isMerged = (item: MediaEntry): item is MediaView =>
    isLoadedMedia(item) && item.journalDate === journalDate && postIds.includes(item.postId);
  const getSelectionIndex = (item: Pending | MediaView): number =>
    'selectionIndex' in item ? item.selectionIndex : (item.ownerDetails?.selectionIndex ?? 0);
  const readyIds = new Set(media.map(({ id }) => id));
  const mergedItems = [...pendingItems.filter(({ id }) => !readyIds.has(id)), ...media.filter(isMerged)].sort(
    (first, second) =>
      postIds.indexOf(first.postId) - postIds.indexOf(second.postId) ||
      getSelectionIndex(first) - getSelectionIndex(second),
  );
  return [...mergedItems, ...media.filter((item) => !isMerged(item))];
}
