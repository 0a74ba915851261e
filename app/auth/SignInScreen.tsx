import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { signInSchema, type SignInValues } from '@/domain/accounts/accountSchemas';
import { useSignInMutation } from '@/hooks/auth/useAuthMutations';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const signInMutation = useSignInMutation();
  const { control, handleSubmit, setFocus, getValues } = useForm<SignInValues>({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signInMutation.mutate(values));

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <PageTitle title="Welcome back" subtitle="Sign in to your journal." />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        {signInMutation.isError && <ErrorNotice error={signInMutation.error} onRetry={submitForm} />}
        <Button label="Sign in" isLoading={signInMutation.isPending} onPress={submitForm} />
        <Button
          label="Forgot your password?"
          variant="link"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </ScreenBody>
    </Screen>
  );
}
