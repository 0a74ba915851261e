import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { EmailField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { signInSchema } from '@/domain/accounts/accountSchemas';
import { useResetPasswordMutation } from '@/hooks/auth/useAuthMutations';

const formSchema = signInSchema.pick({ email: true });

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const resetMutation = useResetPasswordMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit(({ email }) => resetMutation.mutate(email));

  return (
    <Screen>
      <ScreenHeader />
      {resetMutation.isSuccess ? (
        <EmptyState
          icon="mail-outline"
          title="Check your e-mail"
          message={`If ${resetMutation.variables} has an account, a link to set a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: navigation.goBack }}
        />
      ) : (
        <ScreenBody>
          <PageTitle title="Reset your password" subtitle="We’ll send you a link to set a new one." />
          <EmailField
            control={control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          {resetMutation.isError && <ErrorNotice error={resetMutation.error} onRetry={submitForm} />}
          <Button label="Send link" isLoading={resetMutation.isPending} onPress={submitForm} />
        </ScreenBody>
      )}
    </Screen>
  );
}
