import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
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
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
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
