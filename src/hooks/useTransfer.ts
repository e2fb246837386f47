import { useEffect, useRef, useState } from 'react';

import type { TransferResult } from '../services/transfers';

type Transfer<Data> = (options: {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}) => Promise<TransferResult<Data>>;

/** The progress of one upload or download, which a newer one or unmounting cancels. */
export function useTransfer() {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  const cancelTransfer = () => {
    controllerRef.current?.abort();
    setProgress(null);
  };

  /** Resolves to null when the transfer was cancelled. */
  const runTransfer = async <Data>(transfer: Transfer<Data>) => {
    // A toast's Retry button can outlive the screen.
    if (!isMountedRef.current) return null;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    const result = await transfer({
      signal,
      onProgress: (fraction) => {
        // Whole percents limit the renders of a fast transfer to a hundred.
        if (!signal.aborted) setProgress(Math.floor(fraction * 100) / 100);
      },
    });
    if (signal.aborted) return null;
    setProgress(null);
    return result;
  };

  return { runTransfer, cancelTransfer, isActive: progress !== null, progress: progress ?? 0 };
}
