import type { MediaFailureReason } from './mediaFailures';
import type { MediaKind, MediaPurpose, MediaStatus } from './mediaSchemas';
import type { PhotoDetails } from './photoDetails';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { AlbumReference } from '@/domain/albums/albumViews';
import type { Engagement } from '@/domain/engagement/engagement';
import type { MediaAudience, PrivacyLevel } from '@/domain/visibility/audience';

/** Ordered from the smallest to the largest. */
export type RenditionName = 'thumbnail' | 'timeline' | 'display';

/** `key` identifies the bytes and is the cache key; `url` expires. */
export interface SignedFile {
  key: string;
  url: string;
}

export interface RenditionView extends SignedFile {
  width: number;
  height: number;
}

/** `updating` and `failed` follow a change to the watermark or a revert. */
export type RenderState = 'current' | 'updating' | 'failed';

/** The fields of an item that only its owner receives. */
export interface OwnerMediaDetails {
  originalKey: string;
  originalFormat: string;
  selectionIndex: number;
  isEdited: boolean;
  isWatermarked: boolean;
  isDetailsHidden: boolean;
  /** The camera's local time as "YYYY-MM-DDTHH:mm:ss". */
  capturedAt: string | null;
  renderState: RenderState;
  /** The renditions lacked the watermark and are deleted. Only the owner sees the item until they are replaced. */
  isWithheld: boolean;
  isLocationShown: boolean;
  /** Null outside an album, and in a deleted one. */
  album: AlbumReference | null;
  audience: MediaAudience;
}

/** A ready item, as one viewer may see it. */
export interface MediaView {
  id: string;
  postId: string;
  purpose: MediaPurpose;
  ownerId: string;
  kind: MediaKind;
  width: number;
  height: number;
  /** Base64. */
  thumbHash: string;
  /** For a recording, `display` is the playable file and the other two are posters. */
  renditions: Record<RenditionName, RenditionView>;
  durationSec: number | null;
  /** From 0 to 1. Empty unless the item is audio. */
  waveformPeaks: number[];
  photoDetails: PhotoDetails | null;
  caption: string;
  altText: string;
  keywords: string[];
  locationName: string;
  privacy: PrivacyLevel;
  /** An item in an album that has downloads on. */
  isDownloadable: boolean;
  journalDate: string;
  uploadedAtMs: number;
  ownerDetails: OwnerMediaDetails | null;
}

export interface DeletedMediaView extends MediaView {
  /** The item can be restored until this time. */
  expiresAtMs: number;
}

export interface MediaWithOwner {
  media: MediaView;
  owner: AccountSummary;
}

export interface TimelinePost {
  id: string;
  /** Set for an item that a followed account shared with one of its circles. */
  sharer: AccountSummary | null;
  owner: AccountSummary;
  /** The number of items that the viewer can see. */
  mediaCount: number;
  previewMedia: MediaView[];
  /** Of the first item. */
  engagement: Engagement;
}

/** A share whose source the viewer could see when it was made, and no longer can. */
export interface UnavailableShare {
  id: string;
  sharer: AccountSummary;
  owner: null;
}

export type TimelineItem = TimelinePost | UnavailableShare;

export interface UploadState {
  mediaId: string;
  /** `missing` means that the caller has no record with this id. */
  status: MediaStatus | 'missing';
  failureReason: MediaFailureReason | null;
}
