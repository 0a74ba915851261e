import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountTypeField } from '@/components/accounts/AccountTypeField';
import { HandleField } from '@/components/auth/HandleField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';
import { newAccountSchema, type NewAccount } from '@/domain/accounts/accountSchemas';
import { useClaimHandleMutation, useSignOutMutation } from '@/hooks/auth/useAuthMutations';
import { getApiErrorCode } from '@/services/api/apiErrors';
import { useOnboardingStore } from '@/stores/auth/onboardingStore';

/** Where sign-up resumes when the login exists and the handle has not been claimed. */
export function ClaimHandleScreen(): ReactElement {
  const failedClaim = useOnboardingStore((state) => state.failedClaim);
  const claimMutation = useClaimHandleMutation();
  const signOutMutation = useSignOutMutation();
  const { control, handleSubmit } = useForm<NewAccount>({
    resolver: zodResolver(newAccountSchema),
    defaultValues: failedClaim?.values ?? { handle: '', accountType: 'personal' },
  });
  const submitForm = handleSubmit((values) => claimMutation.mutate(values));
  const error = claimMutation.isIdle ? failedClaim?.error : claimMutation.error;
  const isHandleTaken = getApiErrorCode(error) === 'CONFLICT';

  return (
    <Screen>
      <TopBar
        title={<Wordmark />}
        actions={<Button label="Sign out" variant="link" onPress={signOutMutation.mutate} />}
      />
      <ScreenBody>
        <PageTitle title="Choose your handle" subtitle="Your login is ready. This is the last step." />
        <HandleField control={control} name="handle" />
        <AccountTypeField control={control} name="accountType" />
        {Boolean(error) && <ErrorNotice error={error} onRetry={isHandleTaken ? undefined : submitForm} />}
        <Button label="Continue" isLoading={claimMutation.isPending} onPress={submitForm} />
      </ScreenBody>
    </Screen>
  );
}
