import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { pruneTimelineEntry } from './pruneTimelineEntry';
import { getTimelineEntries, type TimelineEntry } from './timelineDocuments';
import { TIMELINE_PAGE_SIZE, TIMELINE_PREVIEW_COUNT } from '@/domain/limits';
import type { TimelinePost } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readVisibleGroups } from '@/functions/src/access/accessGroups';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { readPage } from '@/functions/src/firestore/readPage';
import { listMedia } from '@/functions/src/media/listMedia';
import { getPosts } from '@/functions/src/media/mediaDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

async function createTimelinePost(
  reader: AccessReader,
  entry: QueryDocumentSnapshot<TimelineEntry>,
): Promise<TimelinePost | null> {
  const { ownerId } = entry.data();
  const [access, post] = await Promise.all([
    reader.readOwnerAccess(ownerId),
    reader.readDocument(getPosts(reader.services.firestore).doc(entry.id)),
  ]);
  const { mediaCount } = await readVisibleGroups(reader, ownerId, post?.accessGroups ?? {});
  if (!access?.viewer.relationship.isFollower || mediaCount === 0) {
    await pruneTimelineEntry(entry);
    return null;
  }

  const pageSize = Math.min(mediaCount, TIMELINE_PREVIEW_COUNT);
  const { items: previewMedia } = await listMedia(reader, { ownerId, postId: entry.id, pageSize });
  if (previewMedia.length === 0) return null;
  return {
    id: entry.id,
    owner: await createAccountSummary(reader.services, access),
    mediaCount,
    previewMedia,
  };
}

export function listTimeline(
  services: ServerServices,
  viewerId: string,
  cursor?: string | null,
): Promise<Page<TimelinePost>> {
  const reader = new AccessReader(services, viewerId);
  return readPage({
    query: getTimelineEntries(services.firestore, viewerId).orderBy('sortKey', 'desc'),
    cursor,
    pageSize: TIMELINE_PAGE_SIZE,
    createItem: (entry) => createTimelinePost(reader, entry),
  });
}
