import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ExportView } from '@/domain/exports/exportViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useSession } from '@/hooks/session/useSession';

const POLL_INTERVAL_MS = 2000;

export function useExportQuery(): UseQueryResult<ExportView | null, unknown> {
  const options = useSession().trpc.exports.getExport.queryOptions();
  return useQuery({
    ...options,
    refetchInterval: ({ state }) => state.data?.status === 'running' && POLL_INTERVAL_MS,
  });
}

export function useStartExportMutation(): UseMutationResult<void, Error, void> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: () => api.exports.startExport.mutate(),
    onSuccess: () => queryClient.invalidateQueries(trpc.exports.getExport.queryFilter()),
  });
}

/** The phone's browser downloads the archive, and saves it to Files or Downloads. */
export function useDownloadArchiveMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useSession();
  return useActionMutation({
    mutationFn: async (fileName) => openURL(await api.exports.getArchiveUrl.query({ fileName })),
  });
}
