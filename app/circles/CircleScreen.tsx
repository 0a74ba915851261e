import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountList } from '@/components/accounts/AccountList';
import { CircleMembersSheet } from '@/components/circles/CircleMembersSheet';
import { CircleMenu } from '@/components/circles/CircleMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  useCircleMembershipMutation,
  useCircleMembersQuery,
  useCirclesQuery,
} from '@/hooks/circles/useCircles';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function CircleScreen({ route }: MemberScreenProps<'Circle'>): ReactElement {
  const { circleId } = route.params;
  const circle = useCirclesQuery().data?.find(({ id }) => id === circleId);
  const membersQuery = useCircleMembersQuery(circleId);
  const membershipMutation = useCircleMembershipMutation(circleId);
  const membersSheet = useDisclosure();
  return (
    <Screen>
      <ScreenHeader title={circle?.name ?? 'Circle'} actions={circle && <CircleMenu circle={circle} />} />
      <OfflineBanner />
      <AccountList
        pagedQuery={membersQuery}
        renderActions={({ id, displayName }) => (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${displayName}`}
            variant="secondary"
            isCompact
            onPress={() => membershipMutation.mutate({ memberId: id, isMember: false })}
          />
        )}
        emptyView={
          <EmptyState
            icon="person-add-outline"
            title="No one here yet"
            message="Members see what you share with this circle. They don’t need to be your fans."
          />
        }
      />
      <ScreenFooter>
        <Button label="Add members" icon="person-add-outline" onPress={membersSheet.onOpen} />
      </ScreenFooter>
      <CircleMembersSheet {...membersSheet} circleId={circleId} />
    </Screen>
  );
}
