import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { ChipField } from '@/components/ui/ChipField';
import { ACCOUNT_TYPES, type AccountType } from '@/domain/accounts/accountSchemas';
import { ACCOUNT_TYPE_LABELS } from '@/lib/accounts/accountLabels';

export const ACCOUNT_TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({
  value,
  label: ACCOUNT_TYPE_LABELS[value],
}));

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
    <ChipField<AccountType>
      label="Account type"
      options={ACCOUNT_TYPE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
