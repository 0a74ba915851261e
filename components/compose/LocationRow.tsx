import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { locationNameSchema } from '@/domain/media/mediaSchemas';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

interface LocationRowProps {
  locationName: string;
  onChange: (locationName: string) => void;
  isPermissionRefused?: boolean;
}

export function LocationRow({ locationName, onChange, isPermissionRefused }: LocationRowProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <OptionRow
        icon="location-outline"
        label="Location"
        value={locationName.trim() || 'None'}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title="Location">
        {isPermissionRefused && (
          <PermissionNotice message="Location is off for Dayroll, so it can’t fill in your city." />
        )}
        <TextField
          label="City or place"
          hint="Only you see it, unless you turn on Show location."
          errorMessage={locationNameSchema.safeParse(locationName).error?.issues[0]?.message}
          value={locationName}
          onChangeText={onChange}
          onSubmitEditing={sheet.onClose}
          autoCapitalize="words"
          autoFocus
        />
        <Button label="Done" onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
