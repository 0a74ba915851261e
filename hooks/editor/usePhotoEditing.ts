import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { EditOperation } from '@/domain/editor/editOperations';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import type { EditSource } from '@/lib/editor/createEditDrawing';
import { loadEditSource, saveEdits } from '@/stores/compose/photoEditing';
import { showErrorToast } from '@/stores/toastStore';
import type { LocalMedia } from '@/stores/uploads/localMedia';

/** Sharp on a phone's screen, and small enough to redraw during a drag. */
const PREVIEW_EDGE = 2048;

/** Starts on mount. It is a mutation because a bitmap must not enter the query cache, which is persisted. */
export function useEditSourceMutation(item: LocalMedia): UseMutationResult<EditSource, Error, void> {
  const { fileStore } = useServices();
  const mutation = useMutation({
    mutationFn: () => loadEditSource(fileStore, item, PREVIEW_EDGE),
    gcTime: 0,
  });
  const { mutate } = mutation;
  useEffect(() => mutate(), [mutate]);
  return mutation;
}

export function useSaveEditsMutation(item: LocalMedia): UseMutationResult<void, Error, EditOperation[]> {
  const { fileStore } = useServices();
  const { draftStore } = useSession();
  return useMutation({
    mutationFn: (operations) => saveEdits({ fileStore, draftStore }, item, operations),
    onError: (error) => showErrorToast(error),
  });
}
