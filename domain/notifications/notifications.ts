import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { SignedFile } from '@/domain/media/mediaViews';

/** What a member can turn off, with its label in Settings. */
export const NOTIFICATION_CATEGORIES = {
  messages: 'Messages',
  followers: 'New fans',
  comments: 'Comments',
  likes: 'Likes',
  shares: 'Shares with your circles',
  posts: 'Posts for you or your circles',
  events: 'Events',
  broadcasts: 'Live broadcasts',
  exports: 'Data exports',
} as const;
export type NotificationCategory = keyof typeof NOTIFICATION_CATEGORIES;

/** `text` follows the actor's name, if `hasActorName`. It is all that a push says, so it never holds anything that a member wrote. */
export const NOTIFICATION_TYPES = {
  message: { category: 'messages', text: 'sent you a message' },
  follower: { category: 'followers', text: 'became your fan' },
  followRequest: { category: 'followers', text: 'asked to be your fan' },
  comment: { category: 'comments', text: 'commented on your post' },
  like: { category: 'likes', text: 'liked your post' },
  share: { category: 'shares', text: 'shared a post with you' },
  post: { category: 'posts', text: 'posted something for you' },
  event: { category: 'events', text: 'announced an event' },
  eventChanged: { category: 'events', text: 'changed an event you responded to' },
  eventCancelled: { category: 'events', text: 'cancelled an event you responded to' },
  broadcast: { category: 'broadcasts', text: 'went live' },
  export: { category: 'exports', text: 'Your export is ready' },
} satisfies Record<string, { category: NotificationCategory; text: string }>;
export type NotificationType = keyof typeof NOTIFICATION_TYPES;

/** An export is the member's own doing, so its text stands alone. */
export function hasActorName(type: NotificationType): boolean {
  return type !== 'export';
}

export interface PushPayload {
  title: string;
  body: string;
  /** The dayroll:// link that a tap opens. */
  link: string;
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export interface DeviceToken {
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}

/** What a notification is about, as its recipient may see it now. */
export interface NotificationSubject {
  link: string;
  thumbnail?: SignedFile;
  /** Shown in the app only, such as a comment's text. */
  detail?: string;
}

export interface NotificationView extends NotificationSubject {
  id: string;
  type: NotificationType;
  actor: AccountSummary;
  createdAtMs: number;
  isUnread: boolean;
}
