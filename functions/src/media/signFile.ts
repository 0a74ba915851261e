import type { SignedFile } from '@/domain/media/mediaViews';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Within one interval a key keeps the same URL, so a refetched list does not reload its images. */
const SIGNING_INTERVAL_MS = 5 * 60 * 1000;

/** The caller has already decided that the viewer may have this object. */
export async function signFile(
  { objectStore, getCurrentTime }: ServerServices,
  key: string,
): Promise<SignedFile> {
  const nowMs = getCurrentTime().getTime();
  return {
    key,
    url: await objectStore.createDownloadUrl(key, new Date(nowMs - (nowMs % SIGNING_INTERVAL_MS))),
  };
}
