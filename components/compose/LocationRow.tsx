import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/Notice';
import { OptionGroup, OptionRow, ToggleRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { locationNameSchema, type PostDetails } from '@/domain/media/mediaSchemas';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type LocationDetails = Pick<PostDetails, 'locationName' | 'isLocationShown'>;

interface LocationRowProps extends LocationDetails {
  onChange: (changes: Partial<LocationDetails>) => void;
  isPermissionRefused?: boolean;
}

export function LocationRow({
  locationName,
  isLocationShown,
  onChange,
  isPermissionRefused,
}: LocationRowProps): ReactElement {
  const sheet = useDisclosure();
  const name = locationName.trim();
  const visibilityText = isLocationShown ? 'Shown on the post' : 'Only you see it';
  return (
    <>
      <OptionRow
        icon="location-outline"
        label="Location"
        description={name === '' ? undefined : visibilityText}
        value={name || 'None'}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title="Location">
        {isPermissionRefused && (
          <PermissionNotice message="Location is off for Dayroll, so it can’t fill in your city." />
        )}
        <TextField
          label="City or place"
          errorMessage={locationNameSchema.safeParse(locationName).error?.issues[0]?.message}
          value={locationName}
          onChangeText={(text) => onChange({ locationName: text })}
          onSubmitEditing={sheet.onClose}
          autoCapitalize="words"
          autoFocus
        />
        <OptionGroup>
          <ToggleRow
            icon="eye-outline"
            label="Show location"
            description="When this is off, only you see it."
            isOn={isLocationShown}
            onChange={(isOn) => onChange({ isLocationShown: isOn })}
          />
        </OptionGroup>
        <Button label="Done" onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
