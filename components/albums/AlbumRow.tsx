import type { ReactElement } from 'react';
import { AlbumPickerSheet } from './AlbumPickerSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import type { AlbumReference } from '@/domain/albums/albumViews';
import { createAudience, getStricterAudience, type MediaAudience } from '@/domain/visibility/audience';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

interface AlbumRowProps {
  /** Null is no album. Undefined shows `unknownLabel`. */
  album: AlbumReference | null | undefined;
  unknownLabel: string;
  /** The items' audience, which a new album takes. */
  audience: MediaAudience | undefined;
  onChange: (album: AlbumReference | null) => void;
}

export function AlbumRow({
  album,
  unknownLabel,
  audience = createAudience('private'),
  onChange,
}: AlbumRowProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <OptionRow
        icon="albums-outline"
        label="Album"
        value={album === undefined ? unknownLabel : (album?.title ?? 'None')}
        onPress={sheet.onOpen}
      />
      <AlbumPickerSheet
        {...sheet}
        selectedId={album && album.id}
        newAlbumAudience={getStricterAudience(audience, album?.audience ?? null)}
        onSelect={onChange}
      />
    </>
  );
}
