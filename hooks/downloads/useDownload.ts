import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import {
  saveDownloads,
  type DownloadProgress,
  type DownloadResult,
  type DownloadSource,
} from '@/stores/downloads/saveDownloads';

export interface Download {
  isOpen: boolean;
  status: DownloadResult | 'saving' | 'stopping' | 'error';
  /** Null until the items are listed. */
  progress: DownloadProgress | null;
  error: Error | null;
  startDownload: (source: DownloadSource) => void;
  /** Continues with the items that are not saved yet. */
  resumeDownload: () => void;
  stopDownload: () => void;
  closeDownload: () => void;
}

/** The state of one `DownloadSheet`. Unmounting stops the download after the current item. */
export function useDownload(): Download {
  const { api } = useSession();
  const { mediaSaver } = useServices();
  const sheet = useDisclosure();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({ mutationFn: saveDownloads });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function runDownload(source: DownloadSource, savedIds: string[]): void {
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsStopping(false);
    mutation.mutate({
      api,
      mediaSaver,
      source,
      savedIds,
      signal: controller.signal,
      onProgress: (next) => controllerRef.current === controller && setProgress(next),
    });
  }

  function stopDownload(): void {
    controllerRef.current?.abort();
    setIsStopping(true);
  }

  const pendingStatus = isStopping ? 'stopping' : 'saving';
  return {
    isOpen: sheet.isOpen,
    status: mutation.isError ? 'error' : (mutation.data ?? pendingStatus),
    progress,
    error: mutation.error,
    startDownload: (source) => {
      setProgress(null);
      sheet.onOpen();
      runDownload(source, []);
    },
    resumeDownload: () =>
      mutation.variables && runDownload(mutation.variables.source, progress?.savedIds ?? []),
    stopDownload,
    closeDownload: () => {
      stopDownload();
      sheet.onClose();
    },
  };
}
