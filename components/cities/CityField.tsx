import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { LabeledField } from '@/components/ui/LabeledField';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { TextField } from '@/components/ui/TextField';
import type { City } from '@/domain/cities/cities';
import { MAX_SEARCH_LENGTH } from '@/domain/limits';
import { useCitySuggestionsQuery } from '@/hooks/search/useSearch';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { SPACING } from '@/lib/theme/metrics';
import { getErrorMessage } from '@/services/api/apiErrors';

const MAX_SHOWN_SUGGESTIONS = 5;

interface CityFieldProps {
  city: City | null;
  onChange: (city: City | null) => void;
  label?: string;
  hint?: string;
  errorMessage?: string;
}

function CitySearch({
  onChange,
  label = 'City',
  hint,
  errorMessage,
}: Omit<CityFieldProps, 'city'>): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const { data, error } = useCitySuggestionsQuery(searchText);
  const isOffline = useIsOffline();
  const suggestions = searchText === '' ? undefined : data;

  function getHint(): string | undefined {
    if (isOffline) return 'Finding a city needs a connection.';
    if (!suggestions) return hint;
    return suggestions.length === 0
      ? 'No city matches. Try the nearest larger one.'
      : 'Choose a city from the list.';
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        placeholder="Type a city"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        hint={getHint()}
        errorMessage={error ? getErrorMessage(error) : errorMessage}
      />
      <OptionGroup>
        {suggestions?.slice(0, MAX_SHOWN_SUGGESTIONS).map((city) => (
          <OptionRow
            key={city.id}
            icon="location-outline"
            label={`${city.name}, ${city.region}`}
            accessory={null}
            onPress={() => onChange(city)}
          />
        ))}
      </OptionGroup>
    </View>
  );
}

/** A city from the server's list, with suggestions as the user types. */
export function CityField({ city, ...props }: CityFieldProps): ReactElement {
  if (!city) return <CitySearch {...props} />;
  return (
    <LabeledField label={props.label ?? 'City'}>
      <ChipGroup>
        <Chip
          icon="location-outline"
          label={`${city.name}, ${city.region}`}
          accessibilityLabel={`Remove ${city.name}`}
          trailingIcon="close"
          onPress={() => props.onChange(null)}
        />
      </ChipGroup>
    </LabeledField>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
