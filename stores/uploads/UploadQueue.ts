import { ProcessingMonitor } from './ProcessingMonitor';
import type { UploadStore } from './UploadStore';
import { classifyUploadError, sendUpload, type UploadServices } from './sendUpload';
import type { UploadItem, UploadItemChange } from './uploadRecords';
import { createFailureChange, createRejectionChange, createServerStateChange } from './uploadTransitions';
import { MAX_CONCURRENT_UPLOADS } from '@/domain/limits';
import { getStagingKey } from '@/domain/media/storageKeys';
import { waitForDelay } from '@/lib/async/waitForDelay';
import { getErrorMessage } from '@/services/api/apiErrors';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { showErrorToast } from '@/stores/toastStore';

const RETRY_DELAY_MS = 2000;

interface UploadQueueOptions extends UploadServices {
  store: UploadStore;
  /** Refetches whatever shows the account's media. */
  onMediaChange: () => Promise<void>;
}

interface Job {
  /** The item's status when the job started. */
  status: UploadItem['status'];
  controller: AbortController;
}

/** Keeps the running jobs in step with the store: it uploads queued items and removes cancelled ones. */
export class UploadQueue {
  private readonly jobs = new Map<string, Job>();
  private readonly processingMonitor: ProcessingMonitor;
  private isStarted = false;

  constructor(private readonly options: UploadQueueOptions) {
    this.processingMonitor = new ProcessingMonitor(options);
  }

  /** Returns a function that stops the queue. */
  start(): () => void {
    this.isStarted = true;
    const stopFunctions = [
      this.options.store.state.subscribe((state, previous) => {
        if (state.items !== previous.items || state.isPaused !== previous.isPaused) this.updateJobs();
      }),
      useConnectivityStore.subscribe(() => this.updateJobs()),
      this.processingMonitor.start(),
    ];
    this.updateJobs();
    return () => {
      this.isStarted = false;
      stopFunctions.forEach((stop) => stop());
      this.updateJobs();
    };
  }

  private shouldRunJob(item: UploadItem): boolean {
    if (!this.isStarted || !useConnectivityStore.getState().isNetworkConnected) return false;
    return (
      item.status === 'cancelled' ||
      (item.status === 'queued' && !this.options.store.state.getState().isPaused)
    );
  }

  private updateJobs(): void {
    const { items } = this.options.store.state.getState();
    for (const [id, job] of this.jobs) {
      const item = items.get(id);
      if (!item || item.status !== job.status || !this.shouldRunJob(item)) job.controller.abort();
    }
    for (const item of items.values()) {
      if (this.jobs.size >= MAX_CONCURRENT_UPLOADS) break;
      if (!this.jobs.has(item.id) && this.shouldRunJob(item)) this.startJob(item);
    }
  }

  private startJob(item: UploadItem): void {
    const controller = new AbortController();
    this.jobs.set(item.id, { status: item.status, controller });
    const job =
      item.status === 'cancelled'
        ? this.removeItem(item, controller.signal)
        : this.uploadItem(item, controller.signal);
    void job.catch(showErrorToast).finally(() => {
      this.jobs.delete(item.id);
      this.updateJobs();
    });
  }

  private async uploadItem(item: UploadItem, signal: AbortSignal): Promise<void> {
    const change = await this.transferItem(item, signal);
    if (signal.aborted) return;
    if (change) await this.options.store.updateItems([item.id], change);
    // The job keeps its slot while it waits, so an outage costs at most four requests for each delay.
    if (this.options.store.getItem(item.id)?.status === 'queued') await waitForDelay(RETRY_DELAY_MS, signal);
  }

  /** Returns null if the transfer was interrupted. */
  private async transferItem(item: UploadItem, signal: AbortSignal): Promise<UploadItemChange | null> {
    const { store, api } = this.options;
    const post = store.state.getState().posts.get(item.postId);
    if (!post) return createRejectionChange('This post’s details are missing. Add the file again.');

    store.setSentByteCount(item.id, 0);
    try {
      const state = await sendUpload(this.options, post, item, {
        signal,
        onProgress: (sentByteCount) => !signal.aborted && store.setSentByteCount(item.id, sentByteCount),
      });
      // The monitor finishes every item, also one that is ready already.
      return state.status === 'ready' ? { status: 'processing' } : createServerStateChange(state);
    } catch (error) {
      const errorKind = signal.aborted ? 'interruption' : await classifyUploadError(api, error);
      if (errorKind === 'interruption') return null;
      return errorKind === 'rejection'
        ? createRejectionChange(getErrorMessage(error))
        : createFailureChange(item);
    } finally {
      store.setSentByteCount(item.id, null);
    }
  }

  /** The item stays `cancelled` until the server confirms, since its last request may have completed the upload. */
  private async removeItem(item: UploadItem, signal: AbortSignal): Promise<void> {
    try {
      await this.options.mediaStore.remove(getStagingKey(item.id));
    } catch {
      return waitForDelay(RETRY_DELAY_MS, signal);
    }
    await this.options.store.removeItems([item], 'cancelled');
  }
}
