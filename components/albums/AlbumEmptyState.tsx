import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useComposeInAlbum } from '@/hooks/compose/useComposeInAlbum';
import { useRepostsQuery } from '@/hooks/shares/useShares';

function OwnAlbumEmptyState({ album }: { album: AlbumView }): ReactElement {
  const composeInAlbum = useComposeInAlbum(album);
  return (
    <EmptyState
      icon="images-outline"
      title="This album is empty"
      message="Post to it, or select items in your journal and move them here."
      action={{ label: 'Post photos', icon: 'add', onPress: composeInAlbum }}
    />
  );
}

/** Renders nothing for an album of reposts. */
export function AlbumEmptyState({ album }: { album: AlbumView }): ReactElement | null {
  if (useRepostsQuery(album.id).items.length > 0) return null;
  if (album.audience) return <OwnAlbumEmptyState album={album} />;
  return (
    <EmptyState
      icon="images-outline"
      title="Nothing to see yet"
      message="What this album shares with you appears here."
    />
  );
}
