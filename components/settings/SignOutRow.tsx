import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import { useSignOutMutation } from '@/hooks/auth/useAuthMutations';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useUploadSummary } from '@/hooks/uploads/useUploadState';
import { formatCount } from '@/lib/formatting/numbers';

export function SignOutRow(): ReactElement {
  const sheet = useDisclosure();
  const signOutMutation = useSignOutMutation();
  const { totalCount, postedCount } = useUploadSummary();
  const pendingCount = totalCount - postedCount;
  return (
    <>
      <OptionRow icon="log-out-outline" label="Sign out" accessory={null} onPress={sheet.onOpen} />
      <ConfirmSheet
        {...sheet}
        title="Sign out?"
        message={
          pendingCount > 0
            ? `${formatCount(pendingCount, 'upload')} will wait on this phone until you sign in again.`
            : 'Your journal stays as it is. You can sign in again at any time.'
        }
        confirmLabel="Sign out"
        onConfirm={signOutMutation.mutate}
      />
    </>
  );
}
