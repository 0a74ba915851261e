import type { ReactElement } from 'react';
import { CaptionInput } from './CaptionInput';
import { ItemTextsRow } from './ItemTextsRow';
import { KeywordsField } from './KeywordsField';
import { LocationRow } from './LocationRow';
import { WatermarkRow } from './WatermarkRow';
import { AlbumRow } from '@/components/albums/AlbumRow';
import { MediaAudiencePicker } from '@/components/audience/MediaAudiencePicker';
import { OptionGroup, ToggleRow } from '@/components/ui/OptionRow';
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
          onChange={(locationName) => updateDetails({ locationName })}
          isPermissionRefused={isPermissionRefused}
        />
        <ToggleRow
          icon="eye-outline"
          label="Show location"
          isOn={details.isLocationShown}
          onChange={(isLocationShown) => updateDetails({ isLocationShown })}
        />
        <AlbumRow album={album} unknownLabel="Loading…" audience={audience} onChange={selectAlbum} />
        <ItemTextsRow />
        {hasPictures && <WatermarkRow />}
      </OptionGroup>
      <MediaAudiencePicker
        albumAudience={album?.audience ?? null}
        audience={audience}
        onChange={(newAudience) => updateDetails({ audience: newAudience })}
      />
    </>
  );
}
