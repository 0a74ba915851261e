import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { PasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { passwordChangeSchema, type PasswordChange } from '@/domain/accounts/accountSchemas';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { useChangePasswordMutation } from '@/hooks/settings/useChangePasswordMutation';

export function ChangePasswordScreen({ navigation }: MemberScreenProps<'ChangePassword'>): ReactElement {
  const mutation = useChangePasswordMutation();
  const { control, handleSubmit } = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: () => navigation.goBack() }),
  );
  return (
    <Screen>
      <ScreenHeader title="Change password" />
      <ScreenBody>
        <PasswordField control={control} name="currentPassword" label="Current password" />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones are signed out within an hour.`}
        />
        {mutation.isError && <ErrorNotice error={mutation.error} onRetry={submitForm} />}
        <Button label="Save password" isLoading={mutation.isPending} onPress={submitForm} />
      </ScreenBody>
    </Screen>
  );
}
