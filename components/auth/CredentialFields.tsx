import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

type CredentialFieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label="Password"
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
