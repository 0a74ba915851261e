import { useStore } from 'zustand';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useWatermarkText } from '@/hooks/accounts/useWatermarkText';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/stores/toastStore';

interface DraftWatermark {
  isOn: boolean;
  text: string;
  setOn: (isOn: boolean) => void;
}

/** The one toggle of Compose and the editor. It starts from the account's default. */
export function useDraftWatermark(): DraftWatermark {
  const { draftStore } = useSession();
  const { defaultWatermark } = useOwnAccount().settings;
  return {
    isOn: useStore(draftStore.state, (state) => state.details.isWatermarked) ?? defaultWatermark,
    text: useWatermarkText(),
    setOn: (isWatermarked) => void draftStore.updateDetails({ isWatermarked }).catch(showErrorToast),
  };
}
