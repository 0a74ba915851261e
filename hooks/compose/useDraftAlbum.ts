import { useEffect, useEffectEvent } from 'react';
import { useDraftActions, useDraftDetails } from './useDraft';
import type { AlbumReference } from '@/domain/albums/albumViews';
import { createAudience } from '@/domain/visibility/audience';
import { useAlbumReference } from '@/hooks/albums/useAlbumQueries';
import { getAudienceForAlbum } from '@/lib/audience/albumAudiences';
import { showToast } from '@/stores/toastStore';

interface DraftAlbum {
  /** Undefined while the draft's album is loading. */
  album: AlbumReference | null | undefined;
  selectAlbum: (album: AlbumReference | null) => void;
}

export function useDraftAlbum(): DraftAlbum {
  const { albumId, audience } = useDraftDetails();
  const { updateDetails } = useDraftActions();
  const { album, isDeleted } = useAlbumReference(albumId);

  const leaveDeletedAlbum = useEffectEvent(() => {
    updateDetails({ albumId: null, audience: createAudience('private') });
    showToast({ message: 'Your draft’s album was deleted, so the draft is set to Only me.' });
  });
  useEffect(() => {
    if (isDeleted) leaveDeletedAlbum();
  }, [isDeleted]);

  return {
    album: albumId ? (album ?? undefined) : null,
    selectAlbum: (nextAlbum) =>
      updateDetails({
        albumId: nextAlbum?.id ?? null,
        audience: getAudienceForAlbum(audience, album?.audience ?? null, nextAlbum?.audience ?? null),
      }),
  };
}
