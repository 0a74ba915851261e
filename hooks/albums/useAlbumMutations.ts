import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AlbumChanges, AlbumValues } from '@/domain/albums/albumSchemas';
import type { AlbumReference, AlbumView } from '@/domain/albums/albumViews';
import { invalidateContent } from '@/hooks/queries/invalidateContent';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { mapPageItems } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { showToast } from '@/stores/toastStore';

export function useCreateAlbumMutation(): UseMutationResult<AlbumReference, Error, AlbumValues> {
  const { api, trpc, queryClient } = useSession();
  return useMutation({
    mutationFn: async (values) => {
      const { albumId } = await api.albums.createAlbum.mutate(values);
      return { id: albumId, title: values.title, audience: values.audience };
    },
    onSuccess: () => queryClient.invalidateQueries(trpc.albums.listAlbums.pathFilter()),
  });
}

export function useUpdateAlbumMutation(): UseMutationResult<
  void,
  Error,
  { albumId: string; changes: AlbumChanges }
> {
  const session = useSession();
  return useMutation({
    mutationFn: (input) => session.api.albums.updateAlbum.mutate(input),
    onSuccess: () => void invalidateContent(session),
  });
}

export function useSetCoverMutation(): UseMutationResult<void, Error, { albumId: string; mediaId: string }> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ albumId, mediaId }) =>
      api.albums.updateAlbum.mutate({ albumId, changes: { coverMediaId: mediaId } }),
    onSuccess: () => {
      showToast({ message: 'Album cover changed' });
      void queryClient.invalidateQueries(trpc.albums.pathFilter());
    },
  });
}

export function useDeleteAlbumMutation(): UseMutationResult<void, Error, string> {
  const session = useSession();
  const { api, trpc, queryClient } = session;
  return useActionMutation({
    mutationFn: (albumId) => api.albums.deleteAlbum.mutate({ albumId }),
    onSuccess: (_, albumId) => {
      queryClient.setQueriesData(
        trpc.albums.listAlbums.pathFilter(),
        mapPageItems<AlbumView>((albums) => albums.filter(({ id }) => id !== albumId)),
      );
      showToast({ message: 'Album deleted' });
      void invalidateContent(session);
    },
  });
}

interface AlbumOrder {
  albums: AlbumView[];
  previousAlbums: AlbumView[];
}

/** `albums` is the loaded list in its new order. Only the run of albums that moved is sent. */
export function useReorderAlbumsMutation(): UseMutationResult<void, Error, AlbumOrder> {
  const { api, trpc, queryClient, accountId } = useSession();
  function setCachedOrder(albums: AlbumView[]): void {
    const remainingAlbums = [...albums];
    queryClient.setQueryData(
      trpc.albums.listAlbums.infiniteQueryKey({ ownerId: accountId }),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: remainingAlbums.splice(0, page.items.length) })),
        },
    );
  }
  return useActionMutation({
    scope: { id: 'albumOrder' },
    mutationKey: ['albumOrder'],
    mutationFn: async ({ albums, previousAlbums }) => {
      const isMoved = albums.map(({ id }, index) => id !== previousAlbums[index]?.id);
      const albumIds = albums.slice(isMoved.indexOf(true), isMoved.lastIndexOf(true) + 1).map(({ id }) => id);
      if (albumIds.length > 0) await api.albums.reorderAlbums.mutate({ albumIds });
    },
    onMutate: ({ albums }) => {
      void queryClient.cancelQueries(trpc.albums.listAlbums.pathFilter());
      setCachedOrder(albums);
    },
    onRollback: ({ previousAlbums }) => setCachedOrder(previousAlbums),
    onSettled: () => {
      // A refetch between two queued moves would undo the second on the screen.
      if (queryClient.isMutating({ mutationKey: ['albumOrder'] }) === 1)
        void queryClient.invalidateQueries(trpc.albums.listAlbums.pathFilter());
    },
  });
}
