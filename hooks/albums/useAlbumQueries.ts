import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AlbumReference, AlbumView } from '@/domain/albums/albumViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { isUnavailableError } from '@/services/api/apiErrors';
import type { ApiOutputs } from '@/services/api/createApiClient';

export function useAlbumListQuery(
  ownerId: string,
  viewAs?: PreviewViewer,
  isEnabled = true,
): PagedQuery<AlbumView> {
  const { trpc } = useSession();
  return usePagedQuery(
    trpc.albums.listAlbums.infiniteQueryOptions({ ownerId, viewAs }, { ...PAGE_OPTIONS, enabled: isEnabled }),
  );
}

export function useAlbumQuery(
  albumId: string | null,
  viewAs?: PreviewViewer,
): UseQueryResult<ApiOutputs['albums']['getAlbum'], unknown> {
  return useQuery(useSession().trpc.albums.getAlbum.queryOptions(albumId ? { albumId, viewAs } : skipToken));
}

/** Returns null for an album of another account. */
export function getAlbumReference(album: AlbumView | undefined): AlbumReference | null {
  return album?.audience ? { id: album.id, title: album.title, audience: album.audience } : null;
}

/** One of the member's own albums. The cached list stands in for it offline. */
export function useAlbumReference(albumId: string | null): {
  album: AlbumReference | null;
  isDeleted: boolean;
} {
  const { data, error } = useAlbumQuery(albumId);
  const { items } = useAlbumListQuery(useSession().accountId, undefined, false);
  return {
    album: getAlbumReference(data?.album ?? items.find(({ id }) => id === albumId)),
    isDeleted: isUnavailableError(error),
  };
}
