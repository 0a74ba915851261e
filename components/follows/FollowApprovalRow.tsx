import type { ReactElement } from 'react';
import { ToggleRow } from '@/components/ui/OptionRow';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useFollowApprovalMutation } from '@/hooks/follows/useFollowLists';

export function FollowApprovalRow(): ReactElement {
  const approvalMutation = useFollowApprovalMutation();
  return (
    <ToggleRow
      icon="shield-checkmark-outline"
      label="Approve new fans"
      description="People ask first, and see your posts for fans once you agree."
      isOn={useOwnAccount().profile.isFollowApprovalRequired}
      onChange={approvalMutation.mutate}
    />
  );
}
