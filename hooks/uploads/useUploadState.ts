import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/session/useSession';
import type { UploadQueueState } from '@/stores/uploads/UploadStore';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

export function useUploadState<Selection>(selectState: (state: UploadQueueState) => Selection): Selection {
  return useStore(useSession().uploadStore.state, selectState);
}

export interface UploadSummary {
  failedItems: UploadItem[];
  /** Queued, transferring or processing. */
  activeItems: UploadItem[];
  postedCount: number;
  totalCount: number;
  isPaused: boolean;
}

/** Does not change on progress events. */
export function useUploadSummary(): UploadSummary {
  const items = useUploadState((state) => state.items);
  const postedCount = useUploadState((state) => state.postedCount);
  const isPaused = useUploadState((state) => state.isPaused);
  return useMemo(() => {
    const failedItems = [...items.values()].filter(({ status }) => status === 'failed');
    const activeItems = [...items.values()].filter(
      ({ status }) => status === 'queued' || status === 'processing',
    );
    return {
      failedItems,
      activeItems,
      postedCount,
      totalCount: postedCount + failedItems.length + activeItems.length,
      isPaused,
    };
  }, [items, postedCount, isPaused]);
}
