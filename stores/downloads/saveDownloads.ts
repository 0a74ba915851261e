import type { MediaView } from '@/domain/media/mediaViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { waitForDelay } from '@/lib/async/waitForDelay';
import { isUnavailableError } from '@/services/api/apiErrors';
import type { ApiClient } from '@/services/api/createApiClient';
import type { ChosenDirectory, MediaSaver } from '@/services/interfaces/MediaSaver';

const POLL_INTERVAL_MS = 700;

/** Chosen items, or every item of an album that the caller can see. */
export type DownloadSource =
  { items: MediaView[] } | { ownerId: string; albumId: string; viewAs?: PreviewViewer };

export interface DownloadProgress {
  totalCount: number;
  hasAudio: boolean;
  savedIds: string[];
  failedCount: number;
  unavailableCount: number;
}

export type DownloadResult = 'finished' | 'stopped' | 'refused';

interface DownloadJob {
  api: ApiClient;
  mediaSaver: MediaSaver;
  source: DownloadSource;
  /** What an earlier run of the same source has saved. */
  savedIds: string[];
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

async function listItems({ api, source }: DownloadJob): Promise<MediaView[]> {
  if ('items' in source) return source.items;
  const items: MediaView[] = [];
  let cursor: string | null = null;
  do {
    const page: { items: MediaView[]; nextCursor: string | null } = await api.media.listMedia.query({
      ...source,
      cursor,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function saveItem(
  { api, mediaSaver, signal }: DownloadJob,
  mediaId: string,
  directory: ChosenDirectory | null,
): Promise<'saved' | 'failed' | 'unavailable' | 'stopped' | 'refused'> {
  try {
    for (let pollIndex = 0; !signal.aborted; pollIndex += 1) {
      const download = await api.downloads.prepareDownload.mutate({ mediaId, shouldRetry: pollIndex === 0 });
      if (download.status === 'failed') return 'failed';
      if (download.status === 'ready') {
        if (!directory) return await mediaSaver.saveToLibrary(download.url, download.fileName);
        await directory.saveFile(download.url, download.fileName);
        return 'saved';
      }
      await waitForDelay(POLL_INTERVAL_MS, signal);
    }
    return 'stopped';
  } catch (error) {
    if (isUnavailableError(error)) return 'unavailable';
    throw error;
  }
}

/**
 * Saves items one at a time: photos and videos to the photo library, and then audio to a directory of the
 * member's choice. An item that the server cannot provide is counted and skipped.
 */
export async function saveDownloads(job: DownloadJob): Promise<DownloadResult> {
  const pendingItems = (await listItems(job))
    .filter(({ id }) => !job.savedIds.includes(id))
    .sort((first, second) => Number(first.kind === 'audio') - Number(second.kind === 'audio'));
  let progress: DownloadProgress = {
    totalCount: job.savedIds.length + pendingItems.length,
    hasAudio: pendingItems.some(({ kind }) => kind === 'audio'),
    savedIds: job.savedIds,
    failedCount: 0,
    unavailableCount: 0,
  };
  job.onProgress(progress);
  let directory: ChosenDirectory | null = null;
  for (const { id, kind } of pendingItems) {
    if (kind === 'audio' && !job.signal.aborted) {
      directory ??= await job.mediaSaver.chooseDirectory();
      if (!directory) return 'stopped';
    }
    const outcome = await saveItem(job, id, directory);
    if (outcome === 'stopped' || outcome === 'refused') return outcome;
    if (outcome === 'saved') progress = { ...progress, savedIds: [...progress.savedIds, id] };
    else if (outcome === 'failed') progress = { ...progress, failedCount: progress.failedCount + 1 };
    else progress = { ...progress, unavailableCount: progress.unavailableCount + 1 };
    job.onProgress(progress);
  }
  return 'finished';
}
