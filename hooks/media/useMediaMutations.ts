import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { MediaView, OwnerMediaDetails } from '@/domain/media/mediaViews';
import { mapPageItems } from '@/hooks/queries/usePagedQuery';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { openAppSettings } from '@/services/permissions/openAppSettings';
import { showErrorToast, showToast } from '@/stores/toastStore';

export function useDeleteMediaMutation(): UseMutationResult<void, Error, string> {
  const { api, trpc, queryClient } = useSession();
  const mutation: UseMutationResult<void, Error, string> = useMutation({
    mutationFn: (mediaId) => api.media.deleteMedia.mutate({ mediaId }),
    onSuccess: (_, mediaId) => {
      queryClient.setQueriesData(
        trpc.media.listMedia.pathFilter(),
        mapPageItems<MediaView>((items) => items.filter(({ id }) => id !== mediaId)),
      );
      void queryClient.invalidateQueries(trpc.media.getMedia.queryFilter({ mediaId }));
      showToast({ message: 'Deleted' });
    },
    onError: (error, mediaId) => showErrorToast(error, () => mutation.mutate(mediaId)),
  });
  return mutation;
}

type OriginalFile = OwnerMediaDetails & { mediaId: string };

export function useSaveOriginalMutation(): UseMutationResult<'saved' | 'refused', Error, OriginalFile> {
  const { mediaSaver } = useServices();
  const { mediaStore } = useSession();
  const mutation: UseMutationResult<'saved' | 'refused', Error, OriginalFile> = useMutation({
    onMutate: () => showToast({ message: 'Saving the original…' }),
    mutationFn: async ({ mediaId, originalKey, originalFormat }) =>
      mediaSaver.saveToLibrary(await mediaStore.getUrl(originalKey), `dayroll-${mediaId}.${originalFormat}`),
    onSuccess: (result) =>
      showToast(
        result === 'saved'
          ? { message: 'Original saved to your library' }
          : {
              message: 'Dayroll may not add to your library.',
              action: { label: 'Open Settings', onPress: openAppSettings },
            },
      ),
    onError: (error, original) => showErrorToast(error, () => mutation.mutate(original)),
  });
  return mutation;
}
