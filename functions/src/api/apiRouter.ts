import { createRouter } from './trpc';
import { accountsRouter } from '@/functions/src/accounts/accountsRouter';
import { followsRouter } from '@/functions/src/follows/followsRouter';
import { mediaRouter } from '@/functions/src/media/mediaRouter';
import { searchRouter } from '@/functions/src/search/searchRouter';
import { timelineRouter } from '@/functions/src/timeline/timelineRouter';
import { uploadsRouter } from '@/functions/src/uploads/uploadsRouter';

export const apiRouter = createRouter({
  accounts: accountsRouter,
  follows: followsRouter,
  media: mediaRouter,
  search: searchRouter,
  timeline: timelineRouter,
  uploads: uploadsRouter,
});

export type ApiRouter = typeof apiRouter;
