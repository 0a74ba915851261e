import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { reauthenticateUser } from '@/services/auth/reauthenticate';
import { deleteAccountRecords } from '@/services/storage/RecordStorage';
import { showToast } from '@/stores/toastStore';
import { deleteLocalMedia } from '@/stores/uploads/localMedia';

/** Deletes the account on the server, then its draft, queue and files on this phone. */
export function useDeleteAccountMutation(): UseMutationResult<void, Error, string> {
  const { auth, fileStore, pushService } = useServices();
  const { accountId, api, draftStore, uploadStore } = useSession();
  return useMutation({
    mutationFn: async (password) => {
      await reauthenticateUser(auth, password);
      await api.accountDeletion.deleteAccount.mutate();
      await signOut(auth);
      showToast({ message: 'Your account is deleted' });
      // The account is gone either way, so one failed step does not keep the others from running.
      await Promise.allSettled([
        pushService.unregister(),
        draftStore.discardDraft(),
        ...uploadStore.listItems().map((item) => deleteLocalMedia(fileStore, item)),
      ]);
      await deleteAccountRecords(accountId);
    },
  });
}
