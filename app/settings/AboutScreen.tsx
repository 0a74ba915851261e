import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SheetRow } from '@/components/settings/SheetRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { LICENSES } from '@/lib/generated/licenses';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenBody>
        <Wordmark variant="hero" />
        <Text>{`Version ${Constants.expoConfig?.version}. Every photo, kept as you shot it. Seen only by the people you choose.`}</Text>
        <Text variant="callout" color="textSecondary">
          Cities are from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence. The
          Inter, Fraunces, Anton and Noto fonts are under the SIL Open Font License.
        </Text>
        <SettingsSection title="Open-source licences">
          {LICENSES.map(({ name, license, text }) => (
            <SheetRow key={name} label={name} description={license} isTall>
              {() => (
                <ScrollView focusable>
                  <Text variant="footnote" selectable>
                    {text || `Licensed under ${license}.`}
                  </Text>
                </ScrollView>
              )}
            </SheetRow>
          ))}
        </SettingsSection>
      </ScreenBody>
    </Screen>
  );
}
