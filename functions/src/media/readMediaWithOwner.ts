import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';

/** Resolves a reference to an item: a link, a share or an attachment. Returns null unless the viewer may see it now. */
export async function readMediaWithOwner(
  reader: AccessReader,
  mediaId: string,
): Promise<MediaWithOwner | null> {
  const media = await createMediaView(
    reader,
    await reader.readDocument(getMediaCollection(reader.services.firestore).doc(mediaId)),
  );
  return (
    media && {
      media,
      owner: await createAccountSummary(reader.services, await reader.requireOwnerAccess(media.ownerId)),
    }
  );
}
