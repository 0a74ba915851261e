import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SettingsSection } from './SettingsSection';
import { SheetRow } from './SheetRow';
import { PRIVACY_LABELS } from '@/components/audience/privacyLabels';
import { CityField } from '@/components/cities/CityField';
import { Button } from '@/components/ui/Button';
import { NameForm } from '@/components/ui/NameForm';
import { OptionRow, ToggleRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { watermarkTextSchema } from '@/domain/media/watermark';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUpdateSettingsMutation } from '@/hooks/settings/useSettingsMutations';
import { getDeviceTimeZone } from '@/lib/formatting/timeZones';
import { SPACING } from '@/lib/theme/metrics';

function formatZoneName(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}

function TimeZoneForm({ onSelect }: { onSelect: (timeZone: string) => void }): ReactElement {
  const deviceTimeZone = getDeviceTimeZone();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <Text color="textSecondary">
        It decides which day a new post belongs to. Days that are already in your journal stay as they are.
      </Text>
      <CityField
        label="A city in that time zone"
        city={null}
        onChange={(city) => city && onSelect(city.timeZone)}
      />
      <Button
        label={`Use this phone’s: ${formatZoneName(deviceTimeZone)}`}
        variant="secondary"
        onPress={() => onSelect(deviceTimeZone)}
      />
    </ScrollView>
  );
}

export function PostingSettings(): ReactElement {
  const navigation = useNavigation();
  const { defaultAudience, defaultWatermark, watermarkText, timeZone } = useOwnAccount().settings;
  const mutation = useUpdateSettingsMutation();
  return (
    <SettingsSection title="New posts">
      <OptionRow
        icon="eye-outline"
        label="Default privacy"
        value={PRIVACY_LABELS[defaultAudience.privacy].label}
        onPress={() => navigation.navigate('DefaultAudience')}
      />
      <ToggleRow
        icon="water-outline"
        label="Watermark by default"
        isOn={defaultWatermark}
        onChange={(isOn) => mutation.mutate({ defaultWatermark: isOn })}
      />
      <SheetRow icon="text-outline" label="Watermark text" value={watermarkText}>
        {(closeSheet) => (
          <NameForm
            label="Text"
            hint="Posts that already have a watermark keep theirs."
            schema={watermarkTextSchema}
            initialName={watermarkText}
            submitLabel="Save"
            mutation={mutation}
            onSubmit={(text) => mutation.mutate({ watermarkText: text }, { onSuccess: closeSheet })}
          />
        )}
      </SheetRow>
      <SheetRow icon="time-outline" label="Time zone" value={formatZoneName(timeZone)} isTall>
        {(closeSheet) => (
          <TimeZoneForm onSelect={(zone) => mutation.mutate({ timeZone: zone }, { onSuccess: closeSheet })} />
        )}
      </SheetRow>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });
