import type { IconName } from '@/components/ui/Icon';
import type { NotificationCategory } from '@/domain/notifications/notifications';

/** Filled icons. Each has an `-outline` form too. */
export const NOTIFICATION_ICONS = {
  messages: 'mail',
  followers: 'star',
  comments: 'chatbubble',
  likes: 'heart',
  shares: 'paper-plane',
  posts: 'images',
  events: 'calendar',
  broadcasts: 'radio',
  exports: 'archive',
} as const satisfies Record<NotificationCategory, IconName>;
