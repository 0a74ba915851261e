import { type UseMutationResult } from '@tanstack/react-query';
import type { OwnerMediaDetails } from '@/domain/media/mediaViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { openAppSettings } from '@/services/permissions/openAppSettings';
import { showToast } from '@/stores/toastStore';

type OriginalFile = OwnerMediaDetails & { mediaId: string };

export function useSaveOriginalMutation(): UseMutationResult<'saved' | 'refused', Error, OriginalFile> {
  const { mediaSaver } = useServices();
  const { mediaStore } = useSession();
  return useActionMutation({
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
  });
}
