import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '@/domain/limits';
import { useHandleAvailability } from '@/hooks/auth/useHandleAvailability';

interface HandleFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Checks the handle as the user types. */
export function HandleField<Values extends FieldValues>({
  control,
  name,
}: HandleFieldProps<Values>): ReactElement {
  const availability = useHandleAvailability(useWatch({ control, name }));
  return (
    <FormTextField
      control={control}
      name={name}
      label="Handle"
      placeholder="your_name"
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        availability
          ? `@${availability.handle} is available.`
          : `${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} letters, numbers or underscores.`
      }
      errorMessage={availability?.isAvailable === false ? `@${availability.handle} is taken.` : undefined}
    />
  );
}
