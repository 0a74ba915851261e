import type { UploadItem, UploadItemChange } from './uploadRecords';
import { MAX_UPLOAD_FAILURES } from '@/domain/limits';
import { REJECTION_MESSAGES } from '@/domain/media/mediaFailures';
import type { UploadState } from '@/domain/media/mediaViews';

export const RETRY_CHANGE: UploadItemChange = { status: 'queued', failureCount: 0, failure: null };

/** The same file cannot succeed, so there is no Retry. */
export function createRejectionChange(message: string): UploadItemChange {
  return { status: 'failed', failure: { message, canRetry: false } };
}

export function createFailureChange(item: UploadItem): UploadItemChange {
  const failureCount = item.failureCount + 1;
  if (failureCount < MAX_UPLOAD_FAILURES) return { status: 'queued', failureCount };
  return {
    status: 'failed',
    failureCount,
    failure: { message: `Could not upload after ${MAX_UPLOAD_FAILURES} tries`, canRetry: true },
  };
}

/** Returns what the server's state means for an item that is not ready. */
export function createServerStateChange({ status, failureReason }: UploadState): UploadItemChange {
  if (failureReason === 'processingError') {
    return { status: 'failed', failure: { message: 'Could not prepare this file', canRetry: true } };
  }
  if (failureReason) return createRejectionChange(REJECTION_MESSAGES[failureReason]);
  return { status: status === 'processing' ? 'processing' : 'queued' };
}
