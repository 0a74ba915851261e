import type { AccountSession } from '@/stores/session/createAccountSession';

/** Refetches every journal, album and deleted-items list after a change to media or albums. */
export async function invalidateContent({ trpc, queryClient }: AccountSession): Promise<void> {
  const filters = [trpc.media.pathFilter(), trpc.albums.pathFilter(), trpc.mediaEdits.pathFilter()];
  await Promise.all(filters.map((filter) => queryClient.invalidateQueries(filter)));
}
