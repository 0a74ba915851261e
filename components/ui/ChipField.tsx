import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from './Chip';
import { Text } from './Text';
import { SPACING } from '@/lib/theme/metrics';

interface ChipFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice among a few options. */
export function ChipField<Value>({ label, options, value, onChange }: ChipFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="callout" weight="semibold" aria-hidden>
        {label}
      </Text>
      <ChipGroup radioLabel={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
