import type { UploadStore } from './UploadStore';
import type { UploadItem } from './uploadRecords';
import { createServerStateChange } from './uploadTransitions';
import { MAX_STATUS_BATCH_SIZE } from '@/domain/limits';
import type { UploadState } from '@/domain/media/mediaViews';
import type { ApiClient } from '@/services/api/createApiClient';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { showErrorToast } from '@/stores/toastStore';

const MIN_POLL_INTERVAL_MS = 700;
const MAX_POLL_INTERVAL_MS = 5000;
const LONG_QUEUE_LENGTH = 10;
const LONG_QUEUE_POLL_INTERVAL_MS = 2000;

interface ProcessingMonitorOptions {
  store: UploadStore;
  api: ApiClient;
  onMediaChange: () => Promise<void>;
}

/** Polls the items that the server is processing, and removes each from the queue once it is ready. */
export class ProcessingMonitor {
  private pollIntervalMs = MIN_POLL_INTERVAL_MS;
  private batchOffset = 0;

  constructor(private readonly options: ProcessingMonitorOptions) {}

  /** Returns a function that stops polling. */
  start(): () => void {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | null = null;
    const schedulePoll = (): void => {
      if (isStopped || timer !== null || this.listProcessingIds().length === 0) return;
      timer = setTimeout(() => {
        void this.pollStates()
          .catch(showErrorToast)
          .finally(() => {
            timer = null;
            schedulePoll();
          });
      }, this.getPollDelayMs());
    };
    const unsubscribe = this.options.store.state.subscribe(
      (state, previous) => state.items !== previous.items && schedulePoll(),
    );
    schedulePoll();
    return () => {
      isStopped = true;
      unsubscribe();
      if (timer !== null) clearTimeout(timer);
    };
  }

  private listProcessingIds(): string[] {
    return this.options.store.listItems().flatMap(({ id, status }) => (status === 'processing' ? [id] : []));
  }

  private async pollStates(): Promise<void> {
    if (!useConnectivityStore.getState().isNetworkConnected) return;
    const processingIds = this.listProcessingIds();
    if (this.batchOffset >= processingIds.length) this.batchOffset = 0;
    const mediaIds = processingIds.slice(this.batchOffset, this.batchOffset + MAX_STATUS_BATCH_SIZE);
    // A failed poll is repeated after the longer interval, like one that brought no change.
    const states = await this.options.api.uploads.getUploadStates.query({ mediaIds }).catch(() => []);
    const changedStates = states.filter(({ status }) => status !== 'processing');

    const hasChanges = changedStates.length > 0;
    this.pollIntervalMs = hasChanges
      ? MIN_POLL_INTERVAL_MS
      : Math.min(this.pollIntervalMs * 1.3, MAX_POLL_INTERVAL_MS);
    // The oldest items finish first. Moving on from a batch without changes keeps slow items from hiding the rest.
    this.batchOffset = hasChanges ? 0 : this.batchOffset + MAX_STATUS_BATCH_SIZE;

    // The journal gets the ready items before their local previews go, so no tile disappears in between.
    if (changedStates.some(({ status }) => status === 'ready')) await this.options.onMediaChange();
    await this.applyStates(changedStates);
  }

  private async applyStates(states: UploadState[]): Promise<void> {
    const { store } = this.options;
    const readyItems: UploadItem[] = [];
    for (const state of states) {
      const item = store.getItem(state.mediaId);
      if (item?.status !== 'processing') continue;
      if (state.status === 'ready') readyItems.push(item);
      else await store.updateItems([item.id], createServerStateChange(state));
    }
    await store.removeItems(readyItems, 'posted');
  }

  /** Each poll that finds ready items refetches the journal, so a long queue is polled less often. */
  private getPollDelayMs(): number {
    const isLongQueue = this.options.store.state.getState().items.size > LONG_QUEUE_LENGTH;
    return Math.max(this.pollIntervalMs, isLongQueue ? LONG_QUEUE_POLL_INTERVAL_MS : 0);
  }
}
