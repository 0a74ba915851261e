import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ACCOUNT_TYPE_OPTIONS } from '@/components/accounts/AccountTypeField';
import { CityField } from '@/components/cities/CityField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { LabeledField } from '@/components/ui/LabeledField';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_SEARCH_LENGTH, MAX_SEARCH_RADIUS_KM } from '@/domain/limits';
import { SEARCH_ORDERS } from '@/domain/search/searchSchemas';
import { useCoordinatesMutation } from '@/hooks/search/useSearch';
import { DEFAULT_SEARCH_OPTIONS, SEARCH_ORDER_LABELS, type SearchOptions } from '@/lib/search/searchOptions';
import { SPACING } from '@/lib/theme/metrics';

const NEARBY_RADIUS_KM = 50;
const RADIUS_OPTIONS = [25, NEARBY_RADIUS_KM, 100, 250, MAX_SEARCH_RADIUS_KM].map((value) => ({
  value,
  label: `${value} km`,
}));

interface FilterProps {
  options: SearchOptions;
  onChange: (options: SearchOptions) => void;
}

function AreaFields({
  options,
  onChange,
}: {
  options: SearchOptions;
  onChange: (change: Partial<SearchOptions>) => void;
}): ReactElement {
  const coordinatesMutation = useCoordinatesMutation();
  const { origin, radiusKm } = options;
  const city = origin && 'city' in origin ? origin.city : null;
  const clearOrigin = (): void =>
    onChange({
      origin: null,
      radiusKm: 0,
      order: options.order === 'distance' ? 'relevance' : options.order,
    });

  function locateUser(): void {
    coordinatesMutation.mutate(undefined, {
      onSuccess: (result) =>
        result.status === 'granted' &&
        onChange({ origin: { coordinates: result.coordinates }, radiusKm: NEARBY_RADIUS_KM }),
    });
  }

  return (
    <>
      {origin && !city ? (
        <LabeledField label="Location">
          <ChipGroup>
            <Chip
              icon="navigate"
              label="Near me"
              accessibilityLabel="Remove my location"
              trailingIcon="close"
              onPress={clearOrigin}
            />
          </ChipGroup>
        </LabeledField>
      ) : (
        <CityField
          city={city}
          onChange={(newCity) => (newCity ? onChange({ origin: { city: newCity } }) : clearOrigin())}
        />
      )}
      {!origin && (
        <Button
          label="Use my location"
          icon="navigate-outline"
          variant="secondary"
          isCompact
          isLoading={coordinatesMutation.isPending}
          onPress={locateUser}
        />
      )}
      {!origin && coordinatesMutation.data?.status === 'refused' && (
        <PermissionNotice message="Location is off for Dayroll. Type a city instead." />
      )}
      {!origin && coordinatesMutation.isError && (
        <Notice icon="navigate-outline" message="Your location could not be found. Type a city instead." />
      )}
      {origin && (
        <ChipField
          label="Distance"
          options={city ? [{ value: 0, label: 'This city' }, ...RADIUS_OPTIONS] : RADIUS_OPTIONS}
          value={radiusKm}
          onChange={(value) => onChange({ radiusKm: value })}
        />
      )}
    </>
  );
}

function FilterForm({ options: initialOptions, onChange: onApply }: FilterProps): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const updateOptions = (change: Partial<SearchOptions>): void =>
    setOptions((previous) => ({ ...previous, ...change }));
  const orders = SEARCH_ORDERS.filter((order) => order !== 'distance' || options.origin);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <ChipField
          label="Account type"
          options={[{ value: null, label: 'Any' }, ...ACCOUNT_TYPE_OPTIONS]}
          value={options.accountType}
          onChange={(accountType) => updateOptions({ accountType })}
        />
        <AreaFields options={options} onChange={updateOptions} />
        <TextField
          label="Keywords"
          placeholder="portrait, film"
          value={options.keywords}
          onChangeText={(keywords) => updateOptions({ keywords })}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
        />
        <ChipField
          label="Sort by"
          options={orders.map((value) => ({ value, label: SEARCH_ORDER_LABELS[value] }))}
          value={options.order}
          onChange={(order) => updateOptions({ order })}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Clear all" variant="secondary" onPress={() => onApply(DEFAULT_SEARCH_OPTIONS)} />
        <Button label="Show accounts" onPress={() => onApply(options)} style={styles.applyButton} />
      </View>
    </>
  );
}

export function SearchFilterSheet({
  isOpen,
  onClose,
  options,
  onChange,
}: FilterProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Filters" isTall>
      <FilterForm
        options={options}
        onChange={(newOptions) => {
          onChange(newOptions);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  applyButton: { flex: 1 },
});
