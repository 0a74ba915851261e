import { useState } from 'react';

/** The `limit` of a paged listener. It doubles, so the reads for the whole history stay linear in its length. */
export function useListenerWindow(initialSize: number): {
  windowSize: number;
  extendWindow: (loadedCount: number) => void;
} {
  const [windowSize, setWindowSize] = useState(initialSize);
  return {
    windowSize,
    extendWindow: (loadedCount) => loadedCount >= windowSize && setWindowSize(windowSize * 2),
  };
}
