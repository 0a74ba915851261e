import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { AccountTypeField } from '@/components/accounts/AccountTypeField';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { HandleField } from '@/components/auth/HandleField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { signUpSchema, type SignUpValues } from '@/domain/accounts/accountSchemas';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { useSignUpMutation } from '@/hooks/auth/useAuthMutations';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const signUpMutation = useSignUpMutation();
  const { control, handleSubmit, setFocus } = useForm<SignUpValues>({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '', handle: '', accountType: 'personal' },
  });
  const submitForm = handleSubmit((values) => signUpMutation.mutate(values));

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <PageTitle title="Create your account" subtitle="New posts start out visible to friends only." />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('handle')}
        />
        <HandleField control={control} name="handle" />
        <AccountTypeField control={control} name="accountType" />
        {signUpMutation.isError && <ErrorNotice error={signUpMutation.error} onRetry={submitForm} />}
        <Button label="Create account" isLoading={signUpMutation.isPending} onPress={submitForm} />
        <Button
          label="I already have an account"
          variant="link"
          onPress={() => navigation.replace('SignIn')}
        />
      </ScreenBody>
    </Screen>
  );
}
