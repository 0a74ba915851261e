import { useState, type ReactElement } from 'react';
import { AltTextField } from './AltTextField';
import { AlbumRow } from '@/components/albums/AlbumRow';
import { MediaAudiencePicker } from '@/components/audience/MediaAudiencePicker';
import { CaptionInput } from '@/components/compose/CaptionInput';
import { KeywordsField } from '@/components/compose/KeywordsField';
import { LocationRow } from '@/components/compose/LocationRow';
import { OptionGroup } from '@/components/ui/OptionRow';
import type { AlbumReference } from '@/domain/albums/albumViews';
import type { MediaChanges } from '@/domain/media/mediaChanges';
import type { MediaView } from '@/domain/media/mediaViews';
import { getAudienceForAlbum } from '@/lib/audience/albumAudiences';
import { getSharedAudience, getSharedValue } from '@/lib/mediaEdits/sharedValues';

interface MediaEditFormProps {
  items: MediaView[];
  changes: MediaChanges;
  onChange: (changes: MediaChanges) => void;
}

/** A field shows the value that the items share, and is blank where they differ. */
export function MediaEditForm({ items, changes, onChange }: MediaEditFormProps): ReactElement {
  const [album, setAlbum] = useState(() =>
    getSharedValue(items, ({ ownerDetails }) => ownerDetails?.album ?? null),
  );
  const audience = changes.audience ?? getSharedAudience(items, album);
  const addChanges = (newChanges: MediaChanges): void => onChange({ ...changes, ...newChanges });

  function selectAlbum(nextAlbum: AlbumReference | null): void {
    const nextAudience =
      changes.audience &&
      getAudienceForAlbum(changes.audience, album?.audience ?? null, nextAlbum?.audience ?? null);
    setAlbum(nextAlbum);
    addChanges({ albumId: nextAlbum?.id ?? null, ...(nextAudience ? { audience: nextAudience } : {}) });
  }

  return (
    <>
      <CaptionInput
        caption={changes.caption ?? getSharedValue(items, ({ caption }) => caption) ?? ''}
        onChange={(caption) => addChanges({ caption })}
      />
      <KeywordsField
        keywords={changes.keywords ?? getSharedValue(items, ({ keywords }) => keywords) ?? []}
        onChange={(keywords) => addChanges({ keywords })}
      />
      <OptionGroup>
        <LocationRow
          locationName={
            changes.locationName ?? getSharedValue(items, ({ locationName }) => locationName) ?? ''
          }
          isLocationShown={
            changes.isLocationShown ?? items.some(({ ownerDetails }) => ownerDetails?.isLocationShown)
          }
          onChange={addChanges}
        />
        <AlbumRow album={album} unknownLabel="Several" audience={audience} onChange={selectAlbum} />
      </OptionGroup>
      <MediaAudiencePicker
        audience={audience}
        albumAudience={album?.audience ?? null}
        onChange={(newAudience) => addChanges({ audience: newAudience })}
      />
      <AltTextField
        altText={changes.altText ?? getSharedValue(items, ({ altText }) => altText) ?? ''}
        onChange={(altText) => addChanges({ altText })}
      />
    </>
  );
}
