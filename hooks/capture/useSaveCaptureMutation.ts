import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/hooks/session/useSession';
import type { PickedFile } from '@/services/library/pickPhotos';
import { showErrorToast } from '@/stores/toastStore';
import type { LocalMedia } from '@/stores/uploads/localMedia';

/** Moves a capture into the draft, where it survives a restart. The data is undefined if the file was refused. */
export function useSaveCaptureMutation(): UseMutationResult<LocalMedia | undefined, Error, PickedFile> {
  const { draftStore } = useSession();
  return useMutation({
    mutationFn: async (file) => (await draftStore.addFiles([file]))[0],
    onError: (error) => showErrorToast(error),
  });
}
