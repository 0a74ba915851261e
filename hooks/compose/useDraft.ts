import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useStore } from 'zustand';
import type { MediaAudience } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { pickPhotos } from '@/services/library/pickPhotos';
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
}

export function useDraftActions(): DraftActions {
  const { draftStore } = useSession();
  return {
    updateDetails: (change) => void draftStore.updateDetails(change).catch(showErrorToast),
    updateItemTexts: (itemId, texts) => void draftStore.updateItemTexts(itemId, texts).catch(showErrorToast),
    removeItem: (item) => void draftStore.removeItem(item).catch(showErrorToast),
    discardDraft: () => void draftStore.discardDraft().catch(showErrorToast),
  };
}

/** Opens the library picker and adds the selection. The data is the files that cannot be posted. */
export function useAddDraftFilesMutation(): UseMutationResult<RefusedFile[], Error, void> {
  const { fileStore } = useServices();
  const { draftStore } = useSession();
  return useMutation({
    mutationFn: async () => {
      await checkFreeSpace(fileStore);
      return draftStore.addFiles(await pickPhotos({ isMultiple: true }));
    },
  });
}

/** Queues the draft. It works offline. */
export function usePostDraftMutation(): UseMutationResult<void, Error, void> {
  const { draftStore } = useSession();
  const audience = useDraftAudience();
  return useMutation({
    mutationFn: () => draftStore.postDraft(audience),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError: (error) => showErrorToast(error),
  });
}
