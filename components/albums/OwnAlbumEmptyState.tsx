import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useComposeInAlbum } from '@/hooks/compose/useComposeInAlbum';

export function OwnAlbumEmptyState({ album }: { album: AlbumView }): ReactElement {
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
