import type { ReactElement } from 'react';
import { AccountPicker } from '@/components/accounts/AccountPicker';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCircleMemberIdsQuery, useCircleMembershipMutation } from '@/hooks/circles/useCircles';

interface CircleMembersSheetProps {
  isOpen: boolean;
  onClose: () => void;
  circleId: string;
}

export function CircleMembersSheet({ circleId, ...sheet }: CircleMembersSheetProps): ReactElement {
  const memberIdsQuery = useCircleMemberIdsQuery(circleId);
  const membershipMutation = useCircleMembershipMutation(circleId);
  return (
    <Sheet {...sheet} title="Add members" isTall>
      <QueryBoundary query={memberIdsQuery} loadingView={<ListSkeleton />}>
        {(memberIds) => (
          <AccountPicker
            selectedIds={memberIds}
            onToggle={({ id }, isMember) => membershipMutation.mutate({ memberId: id, isMember })}
          />
        )}
      </QueryBoundary>
      <Button label="Done" onPress={sheet.onClose} />
    </Sheet>
  );
}
