import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { NewAccount, SignInValues, SignUpValues } from '@/domain/accounts/accountSchemas';
import { useDisablePush } from '@/hooks/notifications/usePush';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { getDeviceTimeZone } from '@/lib/formatting/timeZones';
import type { ApiClient } from '@/services/api/createApiClient';
import { useOnboardingStore } from '@/stores/auth/onboardingStore';
import { createAccountApiClient } from '@/stores/session/createAccountSession';
import { showErrorToast } from '@/stores/toastStore';

async function claimHandle(api: ApiClient, values: NewAccount): Promise<void> {
  await api.accounts.createAccount.mutate({ ...values, timeZone: getDeviceTimeZone() });
  useOnboardingStore.setState({ failedClaim: null, shouldShowPrimer: true });
}

export function useSignUpMutation(): UseMutationResult<void, Error, SignUpValues> {
  const services = useServices();
  return useMutation({
    onMutate: () => useOnboardingStore.setState({ isSigningUp: true }),
    mutationFn: async ({ email, password, ...values }) => {
      const { user } = await createUserWithEmailAndPassword(services.auth, email, password);
      // The login exists now, so the user resumes at the handle and not at this form.
      await claimHandle(createAccountApiClient(services, user.uid), values).catch((error: unknown) =>
        useOnboardingStore.setState({ failedClaim: { values, error } }),
      );
    },
    onSettled: () => useOnboardingStore.setState({ isSigningUp: false }),
  });
}

export function useClaimHandleMutation(): UseMutationResult<void, Error, NewAccount> {
  const { api, trpc, queryClient } = useSession();
  return useMutation({
    mutationFn: (values) => claimHandle(api, values),
    onSuccess: () => queryClient.invalidateQueries(trpc.accounts.getOwnAccount.queryFilter()),
  });
}

export function useSignInMutation(): UseMutationResult<unknown, Error, SignInValues> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
  });
}

export function useResetPasswordMutation(): UseMutationResult<void, Error, string> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // The result must not tell whether an address has an account.
        if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
      }),
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { auth } = useServices();
  const disablePush = useDisablePush();
  return useMutation({
    mutationFn: async () => {
      await disablePush();
      clearInitialURL();
      useOnboardingStore.setState(useOnboardingStore.getInitialState());
      await signOut(auth);
    },
    onError: (error) => showErrorToast(error),
  });
}
