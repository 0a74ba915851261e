import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useStore } from 'zustand';
import { useDraftWatermark } from './useDraftWatermark';
import type { MediaAudience } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { pickLibraryMedia, type PickedFile } from '@/services/library/pickPhotos';
import type { DraftDetails } from '@/stores/compose/DraftStore';
import { showErrorToast } from '@/stores/toastStore';
import {
  checkFreeSpace,
  type ItemTexts,
  type LocalMedia,
  type RefusedFile,
} from '@/stores/uploads/localMedia';

export function useDraftItems(): LocalMedia[] {
  return useStore(useSession().draftStore.state, (state) => state.items);
}

export function useRefusedFiles(): RefusedFile[] {
  return useStore(useSession().draftStore.state, (state) => state.refusedFiles);
}

export function useDraftDetails(): DraftDetails {
  return useStore(useSession().draftStore.state, (state) => state.details);
}

/** The draft's audience, which starts as the account's default. */
export function useDraftAudience(): MediaAudience {
  const { defaultAudience } = useOwnAccount().settings;
  return useDraftDetails().audience ?? defaultAudience;
}

interface DraftActions {
  updateDetails: (change: Partial<DraftDetails>) => void;
  updateItemTexts: (itemId: string, texts: ItemTexts) => void;
  removeItem: (item: LocalMedia) => void;
  discardDraft: () => void;
  dismissRefusedFiles: () => void;
}

export function useDraftActions(): DraftActions {
  const { draftStore } = useSession();
  return {
    updateDetails: (change) => void draftStore.updateDetails(change).catch(showErrorToast),
    updateItemTexts: (itemId, texts) => void draftStore.updateItemTexts(itemId, texts).catch(showErrorToast),
    removeItem: (item) => void draftStore.removeItem(item).catch(showErrorToast),
    dismissRefusedFiles: () => draftStore.state.setState({ refusedFiles: [] }),
    discardDraft: () => void draftStore.discardDraft().catch(showErrorToast),
  };
}

/** Opens a picker and adds the selection. The data is the number of files that were picked. */
export function useAddDraftFilesMutation(
  pickFiles: () => Promise<PickedFile[]> = pickLibraryMedia,
): UseMutationResult<number, Error, void> {
  const { fileStore } = useServices();
  const { draftStore } = useSession();
  return useMutation({
    mutationFn: async () => {
      await checkFreeSpace(fileStore);
      const files = await pickFiles();
      await draftStore.addFiles(files);
      return files.length;
    },
  });
}

/** Queues the draft. It works offline. */
export function usePostDraftMutation(): UseMutationResult<void, Error, void> {
  const { draftStore } = useSession();
  const audience = useDraftAudience();
  const watermark = useDraftWatermark();
  return useMutation({
    mutationFn: () => draftStore.postDraft(audience, watermark.isOn ? watermark.text : null),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError: (error) => showErrorToast(error),
  });
}
