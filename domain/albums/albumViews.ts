import type { MediaView } from '@/domain/media/mediaViews';
import type { Audience, PrivacyLevel } from '@/domain/visibility/audience';

/** An album as its owner picks it for an item. */
export interface AlbumReference {
  id: string;
  title: string;
  audience: Audience;
}

/** An album as one viewer may see it. The count and the cover include only items that the viewer can see. */
export interface AlbumView {
  id: string;
  ownerId: string;
  title: string;
  privacy: PrivacyLevel;
  isPortfolio: boolean;
  isDownloadEnabled: boolean;
  mediaCount: number;
  cover: MediaView | null;
  /** Null for everyone but the owner. */
  audience: Audience | null;
}
