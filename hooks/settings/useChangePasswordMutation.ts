import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updatePassword } from 'firebase/auth';
import type { PasswordChange } from '@/domain/accounts/accountSchemas';
import { useServices } from '@/hooks/session/useServices';
import { reauthenticateUser } from '@/services/auth/reauthenticate';
import { showToast } from '@/stores/toastStore';

export function useChangePasswordMutation(): UseMutationResult<void, Error, PasswordChange> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: async ({ currentPassword, newPassword }) =>
      updatePassword(await reauthenticateUser(auth, currentPassword), newPassword),
    onSuccess: () => showToast({ message: 'Password changed' }),
  });
}
