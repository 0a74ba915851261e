import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { PasswordField } from '@/components/auth/CredentialFields';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { signInSchema } from '@/domain/accounts/accountSchemas';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useDeleteAccountMutation } from '@/hooks/settings/useDeleteAccountMutation';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

const formSchema = signInSchema.pick({ password: true });

export function DeleteAccountScreen({ navigation }: MemberScreenProps<'DeleteAccount'>): ReactElement {
  const { handle } = useOwnAccount().profile;
  const deleteMutation = useDeleteAccountMutation();
  const sheet = useDisclosure();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(sheet.onOpen);

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <PageTitle
          title="Delete your account"
          subtitle="Your journal is hidden at once. Your originals, albums, comments, events and conversations are then removed for good."
        />
        <Notice
          icon="archive-outline"
          message="Want to keep your originals? Download them first."
          action={{ label: 'Export', onPress: () => navigation.navigate('Export') }}
        />
        <PasswordField control={control} name="password" />
        {deleteMutation.isError && <ErrorNotice error={deleteMutation.error} onRetry={submitForm} />}
        <Button
          label="Delete account"
          variant="danger"
          isLoading={deleteMutation.isPending}
          onPress={submitForm}
        />
      </ScreenBody>
      <ConfirmSheet
        {...sheet}
        title={`Delete @${handle}?`}
        message="This cannot be undone."
        confirmLabel="Delete for good"
        onConfirm={() => deleteMutation.mutate(getValues('password'))}
      />
    </Screen>
  );
}
