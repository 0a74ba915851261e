import type { MediaFailureReason } from './mediaFailures';
import type { MediaKind, MediaStatus } from './mediaSchemas';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { AlbumReference } from '@/domain/albums/albumViews';
import type { MediaAudience, PrivacyLevel } from '@/domain/visibility/audience';

/** Ordered from the smallest to the largest. */
export const RENDITION_NAMES = ['thumbnail', 'timeline', 'display'] as const;
export type RenditionName = (typeof RENDITION_NAMES)[number];

/** `key` identifies the bytes and is the cache key; `url` expires. */
export interface SignedFile {
  key: string;
  url: string;
}

export interface RenditionView extends SignedFile {
  width: number;
  height: number;
}

/** The fields of an item that only its owner receives. */
export interface OwnerMediaDetails {
  originalKey: string;
  originalFormat: string;
  isLocationShown: boolean;
  /** Null outside an album, and in a deleted one. */
  album: AlbumReference | null;
  audience: MediaAudience;
}

/** A ready item, as one viewer may see it. */
export interface MediaView {
  id: string;
  postId: string;
  ownerId: string;
  kind: MediaKind;
  width: number;
  height: number;
  /** Base64. */
  thumbHash: string;
  renditions: Record<RenditionName, RenditionView>;
  caption: string;
  altText: string;
  keywords: string[];
  locationName: string;
  privacy: PrivacyLevel;
  journalDate: string;
  uploadedAtMs: number;
  ownerDetails: OwnerMediaDetails | null;
}

export interface DeletedMediaView extends MediaView {
  /** The item can be restored until this time. */
  expiresAtMs: number;
}

export interface TimelinePost {
  id: string;
  owner: AccountSummary;
  /** The number of items that the viewer can see. */
  mediaCount: number;
  previewMedia: MediaView[];
}

export interface UploadState {
  mediaId: string;
  /** `missing` means that the caller has no record with this id. */
  status: MediaStatus | 'missing';
  failureReason: MediaFailureReason | null;
}
