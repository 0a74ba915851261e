import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { MediaChanges, MediaUpdateResult } from '@/domain/media/mediaChanges';
import type { DeletedMediaView, MediaView } from '@/domain/media/mediaViews';
import { invalidateContent } from '@/hooks/queries/invalidateContent';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { mapPageItems, PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { formatCount } from '@/lib/formatting/numbers';
import { showToast } from '@/stores/toastStore';

interface MediaUpdate {
  mediaIds: string[];
  changes: MediaChanges;
  isWideningConfirmed?: boolean;
}

export type UpdateMediaMutation = UseMutationResult<MediaUpdateResult, Error, MediaUpdate>;

export function useUpdateMediaMutation(onUpdated?: () => void): UpdateMediaMutation {
  const session = useSession();
  return useMutation({
    mutationFn: (update) => session.api.mediaEdits.updateSelection.mutate(update),
    onSuccess: ({ status }, { mediaIds }) => {
      if (status !== 'updated') return;
      void invalidateContent(session);
      showToast({ message: `${formatCount(mediaIds.length, 'item')} updated` });
      onUpdated?.();
    },
  });
}

const SELECTION_RESULTS = {
  deleteSelection: 'moved to Recently deleted',
  restoreSelection: 'restored',
  purgeSelection: 'deleted for good',
};

/** Each action takes the items out of the list in which they were selected. */
export function useSelectionMutation(
  action: keyof typeof SELECTION_RESULTS,
): UseMutationResult<void, Error, string[]> {
  const session = useSession();
  const { api, trpc, queryClient } = session;
  const sourceList = action === 'deleteSelection' ? trpc.media.listMedia : trpc.mediaEdits.listDeletedMedia;
  return useActionMutation({
    mutationFn: (mediaIds) => api.mediaEdits[action].mutate({ mediaIds }),
    onSuccess: (_, mediaIds) => {
      queryClient.setQueriesData(
        sourceList.pathFilter(),
        mapPageItems<MediaView>((items) => items.filter(({ id }) => !mediaIds.includes(id))),
      );
      void invalidateContent(session);
      showToast({ message: `${formatCount(mediaIds.length, 'item')} ${SELECTION_RESULTS[action]}` });
    },
  });
}

export function useDeletedMediaQuery(): PagedQuery<DeletedMediaView> {
  const { trpc } = useSession();
  return usePagedQuery(
    trpc.mediaEdits.listDeletedMedia.infiniteQueryOptions(
      {},
      { ...PAGE_OPTIONS, meta: { isPersisted: false } },
    ),
  );
}
