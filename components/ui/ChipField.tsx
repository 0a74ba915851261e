import type { ReactElement } from 'react';
import { Chip, ChipGroup } from './Chip';
import { LabeledField } from './LabeledField';

interface ChipFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice among a few options. */
export function ChipField<Value>({ label, options, value, onChange }: ChipFieldProps<Value>): ReactElement {
  return (
    <LabeledField label={label}>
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
    </LabeledField>
  );
}
