import { useEffect, useState } from 'react';
import { useSession } from '@/hooks/session/useSession';
import { estimateRemainingSec, type TransferSample } from '@/lib/uploads/remainingTime';
import type { UploadQueueState } from '@/stores/uploads/UploadStore';
import { getUploadByteCount } from '@/stores/uploads/localMedia';

const SAMPLE_INTERVAL_MS = 2000;
const MAX_SAMPLE_COUNT = 15;

function countRemainingBytes({ items, sentByteCounts }: UploadQueueState): number {
  return [...items.values()]
    .filter(({ status }) => status === 'queued')
    .reduce((sum, item) => sum + getUploadByteCount(item) - (sentByteCounts.get(item.id) ?? 0), 0);
}

/** It samples the queue on a timer, so progress events do not re-render its caller. */
export function useRemainingUploadSec(): number | null {
  const { uploadStore } = useSession();
  const [remainingSec, setRemainingSec] = useState<number | null>(null);
  useEffect(() => {
    let samples: TransferSample[] = [];
    const timer = setInterval(() => {
      const remainingByteCount = countRemainingBytes(uploadStore.state.getState());
      samples = [...samples, { timeMs: Date.now(), remainingByteCount }].slice(-MAX_SAMPLE_COUNT);
      setRemainingSec(estimateRemainingSec(samples));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [uploadStore]);
  return remainingSec;
}
