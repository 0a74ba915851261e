import type { ReactElement } from 'react';
import { SheetRow } from './SheetRow';
import { CheckMark } from '@/components/ui/CheckMark';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { usePreferencesStore } from '@/stores/preferencesStore';

const THEME_LABELS = { system: 'Same as phone', light: 'Light', dark: 'Dark' };

export function ThemeRow(): ReactElement {
  const currentTheme = usePreferencesStore((preferences) => preferences.theme);
  return (
    <SheetRow icon="contrast-outline" label="Theme" value={THEME_LABELS[currentTheme]}>
      {() => (
        <OptionGroup>
          {(Object.keys(THEME_LABELS) as (keyof typeof THEME_LABELS)[]).map((theme) => (
            <OptionRow
              key={theme}
              label={THEME_LABELS[theme]}
              isChecked={theme === currentTheme}
              accessory={<CheckMark isChecked={theme === currentTheme} />}
              onPress={() => usePreferencesStore.setState({ theme })}
            />
          ))}
        </OptionGroup>
      )}
    </SheetRow>
  );
}
