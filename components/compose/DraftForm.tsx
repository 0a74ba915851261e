import type { ReactElement } from 'react';
import { CaptionInput } from './CaptionInput';
import { ItemTextsRow } from './ItemTextsRow';
import { KeywordsField } from './KeywordsField';
import { LocationRow } from './LocationRow';
import { WatermarkRow } from './WatermarkRow';
import { AlbumRow } from '@/components/albums/AlbumRow';
import { MediaAudiencePicker } from '@/components/audience/MediaAudiencePicker';
import { OptionGroup } from '@/components/ui/OptionRow';
import { useDraftActions, useDraftAudience, useDraftDetails, useDraftItems } from '@/hooks/compose/useDraft';
import { useDraftAlbum } from '@/hooks/compose/useDraftAlbum';
import { useLocationAutofill } from '@/hooks/compose/useLocationAutofill';

export function DraftForm(): ReactElement {
  const details = useDraftDetails();
  const audience = useDraftAudience();
  const hasPictures = useDraftItems().some(({ kind }) => kind !== 'audio');
  const { updateDetails } = useDraftActions();
  const { album, selectAlbum } = useDraftAlbum();
  const { isPermissionRefused } = useLocationAutofill();
  return (
    <>
      <CaptionInput caption={details.caption} onChange={(caption) => updateDetails({ caption })} />
      <KeywordsField keywords={details.keywords} onChange={(keywords) => updateDetails({ keywords })} />
      <OptionGroup>
        <LocationRow
          locationName={details.locationName ?? ''}
          isLocationShown={details.isLocationShown}
          onChange={updateDetails}
          isPermissionRefused={isPermissionRefused}
        />
        <AlbumRow album={album} unknownLabel="Loading…" audience={audience} onChange={selectAlbum} />
        {hasPictures && <WatermarkRow />}
      </OptionGroup>
      <MediaAudiencePicker
        albumAudience={album?.audience ?? null}
        audience={audience}
        onChange={(newAudience) => updateDetails({ audience: newAudience })}
      />
      <OptionGroup>
        <ItemTextsRow />
      </OptionGroup>
    </>
  );
}
