import { createRouter } from './trpc';
import { accountDeletionRouter } from '@/functions/src/accountDeletion/accountDeletionRouter';
import { accountsRouter } from '@/functions/src/accounts/accountsRouter';
import { albumsRouter } from '@/functions/src/albums/albumsRouter';
import { blocksRouter } from '@/functions/src/blocks/blocksRouter';
import { circlesRouter } from '@/functions/src/circles/circlesRouter';
import { downloadsRouter } from '@/functions/src/downloads/downloadsRouter';
import { engagementRouter } from '@/functions/src/engagement/engagementRouter';
import { eventsRouter } from '@/functions/src/events/eventsRouter';
import { exportsRouter } from '@/functions/src/exports/exportsRouter';
import { followsRouter } from '@/functions/src/follows/followsRouter';
import { liveRouter } from '@/functions/src/live/liveRouter';
import { mediaRouter } from '@/functions/src/media/mediaRouter';
import { renditionsRouter } from '@/functions/src/media/renditionsRouter';
import { mediaEditsRouter } from '@/functions/src/mediaEdits/mediaEditsRouter';
import { messagesRouter } from '@/functions/src/messages/messagesRouter';
import { notificationsRouter } from '@/functions/src/notifications/notificationsRouter';
import { reportsRouter } from '@/functions/src/reports/reportsRouter';
import { searchRouter } from '@/functions/src/search/searchRouter';
import { sharesRouter } from '@/functions/src/shares/sharesRouter';
import { timelineRouter } from '@/functions/src/timeline/timelineRouter';
import { multipartRouter } from '@/functions/src/uploads/multipartRouter';
import { uploadsRouter } from '@/functions/src/uploads/uploadsRouter';

export const apiRouter = createRouter({
  accountDeletion: accountDeletionRouter,
  accounts: accountsRouter,
  albums: albumsRouter,
  blocks: blocksRouter,
  circles: circlesRouter,
  downloads: downloadsRouter,
  engagement: engagementRouter,
  events: eventsRouter,
  exports: exportsRouter,
  follows: followsRouter,
  live: liveRouter,
  media: mediaRouter,
  multipart: multipartRouter,
  renditions: renditionsRouter,
  mediaEdits: mediaEditsRouter,
  messages: messagesRouter,
  notifications: notificationsRouter,
  reports: reportsRouter,
  search: searchRouter,
  shares: sharesRouter,
  timeline: timelineRouter,
  uploads: uploadsRouter,
});

export type ApiRouter = typeof apiRouter;
