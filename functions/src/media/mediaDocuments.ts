import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { MediaFailureReason } from '@/domain/media/mediaFailures';
import type { MediaKind, MediaPurpose, MediaStatus, PostDetails } from '@/domain/media/mediaSchemas';
import type { RenditionName } from '@/domain/media/mediaViews';
import type { AccessGroups } from '@/functions/src/access/accessGroups';
import type { EngagementFields } from '@/functions/src/engagement/engagementDocuments';
import { getCollection } from '@/functions/src/firestore/getCollection';
import type { CaptureMetadata } from '@/functions/src/rendering/readPhotoDetails';

export interface StoredRendition {
  key: string;
  width: number;
  height: number;
}

export interface SourceKeys {
  originalKey: string;
  /** The editor's export. The renditions come from it if it exists. */
  editedKey: string | null;
}

export type StoredDownload =
  | { status: 'preparing'; requestedAtMs: number }
  | { status: 'failed' }
  | { status: 'ready'; key: string; extension: string };

/** What processing produces. `width` and `height` are the source file's, with its orientation applied. */
export interface MediaOutput extends SourceKeys, CaptureMetadata {
  /** Detected from the content. */
  kind: MediaKind;
  durationSec: number | null;
  waveformPeaks: number[];
  /** The text that the renditions carry. */
  watermarkText: string | null;
  /** The renditions lack a watermark that the owner has since turned on. */
  isWithheld: boolean;
  originalFormat: string;
  sha256: string;
  width: number;
  height: number;
  thumbHash: string;
  renditions: Record<RenditionName, StoredRendition>;
  /** The full-size copy for an album's audience. Absent until one is requested, and discarded with the renditions. */
  download?: StoredDownload;
}

export interface MediaFields extends PostDetails, EngagementFields {
  id: string;
  ownerId: string;
  postId: string;
  purpose: MediaPurpose;
  kind: MediaKind;
  byteCount: number;
  editedByteCount: number | null;
  multipartUploadId: string | null;
  watermarkText: string | null;
  isDetailsHidden: boolean;
  /** Set while a ready item waits for new renditions. */
  rerenderRequestedAt: Timestamp | null;
  status: MediaStatus;
  statusChangedAt: Timestamp;
  processingAttemptCount: number;
  failureReason: MediaFailureReason | null;
  output: MediaOutput | null;
  journalDate: string;
  uploadedAt: Timestamp;
  sortKey: string;
  deletedAt: Timestamp | null;
}

/** `writeMedia` derives the index fields. */
export interface MediaDocument extends MediaFields {
  /** A ready post item that is not deleted. Only listed items appear in journals and timelines. */
  isListed: boolean;
  accessKey: string;
  audienceKeys: string[];
  /** The search words of a listed public item's keywords. */
  publicKeywords: string[];
  /** For the journal's keyword filter. */
  keywordTerms: string[];
}

export interface PostDocument {
  ownerId: string;
  journalDate: string;
  uploadedAt: Timestamp;
  sortKey: string;
  accessGroups: AccessGroups;
  /** Fan-out has been enqueued since an item last left a group, so a new ready item needs none. */
  isDistributed: boolean;
}

export function getMediaCollection(firestore: Firestore): CollectionReference<MediaDocument> {
  return getCollection(firestore, 'media');
}

export function getPosts(firestore: Firestore): CollectionReference<PostDocument> {
  return getCollection(firestore, 'posts');
}
