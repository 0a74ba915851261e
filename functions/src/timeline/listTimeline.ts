import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { pruneTimelineEntry } from './pruneTimelineEntry';
import { getTimelineEntries, type CircleShare, type TimelineEntry } from './timelineDocuments';
import { TIMELINE_PAGE_SIZE, TIMELINE_PREVIEW_COUNT } from '@/domain/limits';
import type { TimelineItem, TimelinePost, UnavailableShare } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { AccessReader, type OwnerAccess } from '@/functions/src/access/AccessReader';
import { readVisibleGroups } from '@/functions/src/access/accessGroups';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { readEngagement } from '@/functions/src/engagement/readEngagement';
import { readPage } from '@/functions/src/firestore/readPage';
import { listMedia } from '@/functions/src/media/listMedia';
import { getPosts } from '@/functions/src/media/mediaDocuments';
import { readMediaWithOwner } from '@/functions/src/media/readMediaWithOwner';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

type PostContent = Pick<TimelinePost, 'owner' | 'sharer' | 'mediaCount' | 'previewMedia'>;
type EntryContent = PostContent | Omit<UnavailableShare, 'id'>;

async function readPostContent(
  reader: AccessReader,
  access: OwnerAccess,
  postId: string,
): Promise<PostContent | null> {
  const { ownerId } = access;
  const post = await reader.readDocument(getPosts(reader.services.firestore).doc(postId));
  const { mediaCount } = await readVisibleGroups(reader, ownerId, post?.accessGroups ?? {});
  if (mediaCount === 0) return null;
  const { items: previewMedia } = await listMedia(reader, {
    ownerId,
    postId,
    pageSize: Math.min(mediaCount, TIMELINE_PREVIEW_COUNT),
  });
  return {
    owner: await createAccountSummary(reader.services, access),
    sharer: null,
    mediaCount,
    previewMedia,
  };
}

async function readShareContent(
  reader: AccessReader,
  sharerAccess: OwnerAccess,
  share: CircleShare,
): Promise<EntryContent | null> {
  if (!sharerAccess.viewer.relationship.circleIds.includes(share.circleId)) return null;
  const sharer = await createAccountSummary(reader.services, sharerAccess);
  const source = await readMediaWithOwner(reader, share.mediaId);
  return source
    ? { sharer, owner: source.owner, mediaCount: 1, previewMedia: [source.media] }
    : { sharer, owner: null };
}

async function readEntryContent(
  reader: AccessReader,
  entry: QueryDocumentSnapshot<TimelineEntry>,
): Promise<EntryContent | null> {
  const { ownerId, share } = entry.data();
  const access = await reader.readOwnerAccess(ownerId);
  if (!access?.viewer.relationship.isFollower) return null;
  return share ? readShareContent(reader, access, share) : readPostContent(reader, access, entry.id);
}

async function createTimelineItem(
  reader: AccessReader,
  entry: QueryDocumentSnapshot<TimelineEntry>,
): Promise<TimelineItem | null> {
  const content = await readEntryContent(reader, entry);
  if (!content) {
    await pruneTimelineEntry(entry);
    return null;
  }
  if (!content.owner) return { ...content, id: entry.id };
  const [leadMedia] = content.previewMedia;
  const engagement = leadMedia && (await readEngagement(reader, leadMedia.id));
  return engagement ? { ...content, id: entry.id, engagement } : null;
}

export function listTimeline(
  services: ServerServices,
  viewerId: string,
  cursor?: string | null,
): Promise<Page<TimelineItem>> {
  const reader = new AccessReader(services, viewerId);
  return readPage({
    query: getTimelineEntries(services.firestore, viewerId).orderBy('sortKey', 'desc'),
    cursor,
    pageSize: TIMELINE_PAGE_SIZE,
    createItem: (entry) => createTimelineItem(reader, entry),
  });
}
