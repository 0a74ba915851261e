import type { AccountType } from './accountSchemas';
import type { City } from '@/domain/cities/cities';
import type { SignedFile } from '@/domain/media/mediaViews';
import type { MessagePolicy } from '@/domain/messages/messages';
import type { NotificationCategory } from '@/domain/notifications/notifications';
import type { Audience } from '@/domain/visibility/audience';

/** What a list row or a post header shows of an account. */
export interface AccountSummary {
  id: string;
  handle: string;
  displayName: string;
  avatar: SignedFile | null;
}

export type FollowStatus = 'none' | 'requested' | 'following';

export interface ProfileView extends AccountSummary {
  accountType: AccountType;
  bio: string;
  website: string;
  city: City | null;
  keywords: string[];
  followerCount: number;
  isFollowedByViewer: boolean;
  isFollowingViewer: boolean;
  isFollowApprovalRequired: boolean;
  /** The viewer's request to follow is waiting for approval. */
  isFollowRequested: boolean;
}

export interface AccountSettings {
  timeZone: string;
  defaultAudience: Audience;
  defaultWatermark: boolean;
  watermarkText: string;
  mutedNotifications: NotificationCategory[];
  messagePolicy: MessagePolicy;
}

export interface OwnAccountView {
  profile: ProfileView;
  settings: AccountSettings;
  isHiddenFromSearch: boolean;
}
