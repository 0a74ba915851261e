import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Audience } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useWatermarkText } from '@/hooks/accounts/useWatermarkText';
import { useSession } from '@/hooks/session/useSession';

export function useInvalidateBroadcasts(): () => Promise<void> {
  const { trpc, queryClient } = useSession();
  return () => queryClient.invalidateQueries(trpc.live.pathFilter());
}

export function useBroadcastMutation(
  procedureName: 'startBroadcast' | 'endBroadcast' | 'discardRecording',
): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (broadcastId) => api.live[procedureName].mutate({ broadcastId }),
    onSuccess: useInvalidateBroadcasts(),
  });
}

export function useSaveRecordingMutation(broadcastId: string): UseMutationResult<void, Error, Audience> {
  const { api } = useSession();
  const { defaultWatermark } = useOwnAccount().settings;
  const watermarkText = useWatermarkText();
  return useMutation({
    mutationFn: (audience) =>
      api.live.saveRecording.mutate({
        broadcastId,
        audience,
        watermarkText: defaultWatermark ? watermarkText : null,
      }),
    onSuccess: useInvalidateBroadcasts(),
  });
}
