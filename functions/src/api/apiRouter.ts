import { createRouter } from './trpc';
import { accountsRouter } from '@/functions/src/accounts/accountsRouter';
import { albumsRouter } from '@/functions/src/albums/albumsRouter';
import { blocksRouter } from '@/functions/src/blocks/blocksRouter';
import { circlesRouter } from '@/functions/src/circles/circlesRouter';
import { followsRouter } from '@/functions/src/follows/followsRouter';
import { mediaRouter } from '@/functions/src/media/mediaRouter';
import { renditionsRouter } from '@/functions/src/media/renditionsRouter';
import { mediaEditsRouter } from '@/functions/src/mediaEdits/mediaEditsRouter';
import { searchRouter } from '@/functions/src/search/searchRouter';
import { timelineRouter } from '@/functions/src/timeline/timelineRouter';
import { multipartRouter } from '@/functions/src/uploads/multipartRouter';
import { uploadsRouter } from '@/functions/src/uploads/uploadsRouter';

export const apiRouter = createRouter({
  accounts: accountsRouter,
  albums: albumsRouter,
  blocks: blocksRouter,
  circles: circlesRouter,
  follows: followsRouter,
  media: mediaRouter,
  multipart: multipartRouter,
  renditions: renditionsRouter,
  mediaEdits: mediaEditsRouter,
  search: searchRouter,
  timeline: timelineRouter,
  uploads: uploadsRouter,
});

export type ApiRouter = typeof apiRouter;
