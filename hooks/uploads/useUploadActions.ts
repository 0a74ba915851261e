import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/stores/toastStore';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

interface UploadActions {
  retryItems: (items: UploadItem[]) => void;
  cancelItems: (items: UploadItem[]) => void;
  setPaused: (isPaused: boolean) => void;
}

export function useUploadActions(): UploadActions {
  const { uploadStore } = useSession();
  return {
    retryItems: (items) => void uploadStore.retryItems(items.map(({ id }) => id)).catch(showErrorToast),
    cancelItems: (items) => void uploadStore.cancelItems(items.map(({ id }) => id)).catch(showErrorToast),
    setPaused: (isPaused) => void uploadStore.setPaused(isPaused).catch(showErrorToast),
  };
}
