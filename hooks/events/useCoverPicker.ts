import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { pickPhotos } from '@/services/library/pickPhotos';
import { showErrorToast } from '@/stores/toastStore';
import { checkFreeSpace, deleteLocalMedia, importFile, type LocalMedia } from '@/stores/uploads/localMedia';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

/** The queue's entry for a cover that is still on its way to the server. */
export function useQueuedCover(coverMediaId: string | null | undefined): UploadItem | undefined {
  return useUploadState(({ items }) => (coverMediaId ? items.get(coverMediaId) : undefined));
}

/** Holds a picked photo until the event is saved. A photo that never reaches the upload queue is deleted. */
export function useCoverPicker(onPick: (mediaId: string) => void): {
  pickedCover: LocalMedia | null;
  pickCover: () => void;
} {
  const { fileStore } = useServices();
  const { uploadStore } = useSession();
  const [pickedCover, setPickedCover] = useState<LocalMedia | null>(null);
  const pickMutation = useMutation({
    mutationFn: async () => {
      await checkFreeSpace(fileStore);
      const [file] = await pickPhotos({ isMultiple: false });
      if (!file) return;
      const cover = await importFile(fileStore, file, 0);
      setPickedCover(cover);
      onPick(cover.id);
    },
    onError: (error) => showErrorToast(error),
  });

  useEffect(
    () => () => {
      if (pickedCover && !uploadStore.state.getState().items.has(pickedCover.id))
        deleteLocalMedia(fileStore, pickedCover).catch(showErrorToast);
    },
    [pickedCover, fileStore, uploadStore],
  );
  return { pickedCover, pickCover: () => pickMutation.mutate() };
}
