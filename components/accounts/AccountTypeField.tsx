import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_TYPES, type AccountType } from '@/domain/accounts/accountSchemas';
import { ACCOUNT_TYPE_LABELS } from '@/lib/accounts/accountLabels';
import { SPACING } from '@/lib/theme/metrics';

interface AccountTypeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, AccountType>;
}

export function AccountTypeField<Values extends FieldValues>({
  control,
  name,
}: AccountTypeFieldProps<Values>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={styles.field}>
      <Text variant="callout" weight="semibold" aria-hidden>
        Account type
      </Text>
      <ChipGroup radioLabel="Account type">
        {ACCOUNT_TYPES.map((accountType) => (
          <Chip
            key={accountType}
            label={ACCOUNT_TYPE_LABELS[accountType]}
            isSelected={value === accountType}
            onPress={() => onChange(accountType)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
