import type { ReactElement } from 'react';
import { CaptionInput } from './CaptionInput';
import { KeywordsField } from './KeywordsField';
import { LocationRow } from './LocationRow';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { OptionGroup, ToggleRow } from '@/components/ui/OptionRow';
import { useDraftActions, useDraftAudience, useDraftDetails } from '@/hooks/compose/useDraft';
import { useLocationAutofill } from '@/hooks/compose/useLocationAutofill';

export function DraftForm(): ReactElement {
  const details = useDraftDetails();
  const audience = useDraftAudience();
  const { updateDetails } = useDraftActions();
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
      </OptionGroup>
      <AudiencePicker
        audience={audience}
        onChange={(newAudience) => updateDetails({ audience: newAudience })}
      />
    </>
  );
}
