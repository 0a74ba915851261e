import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PASSWORD_INPUT_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;
