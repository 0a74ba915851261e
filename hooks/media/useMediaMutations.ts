import type { UseMutationResult } from '@tanstack/react-query';
import type { MediaKind } from '@/domain/media/mediaSchemas';
import type { OwnerMediaDetails } from '@/domain/media/mediaViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { openAppSettings } from '@/services/permissions/openAppSettings';
import { showToast } from '@/stores/toastStore';

type OriginalFile = OwnerMediaDetails & { mediaId: string; kind: MediaKind };
type SaveResult = 'saved' | 'refused' | 'cancelled';

export function useSaveOriginalMutation(): UseMutationResult<SaveResult, Error, OriginalFile> {
  const { mediaSaver } = useServices();
  const { mediaStore } = useSession();

  async function saveOriginal({
    mediaId,
    kind,
    originalKey,
    originalFormat,
  }: OriginalFile): Promise<SaveResult> {
    const directory = kind === 'audio' ? await mediaSaver.chooseDirectory() : null;
    if (kind === 'audio' && !directory) return 'cancelled';
    showToast({ message: 'Saving the original…' });
    const url = await mediaStore.getUrl(originalKey);
    const fileName = `dayroll-${mediaId}.${originalFormat}`;
    if (!directory) return mediaSaver.saveToLibrary(url, fileName);
    await directory.saveFile(url, fileName);
    return 'saved';
  }

  return useActionMutation({
    mutationFn: saveOriginal,
    onSuccess: (result, { kind }) => {
      if (result === 'saved')
        showToast({ message: kind === 'audio' ? 'Original saved' : 'Original saved to your library' });
      if (result === 'refused')
        showToast({
          message: 'Dayroll may not add to your library.',
          action: { label: 'Open Settings', onPress: openAppSettings },
        });
    },
  });
}
