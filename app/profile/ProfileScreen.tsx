import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { JournalSkeleton } from '@/components/journal/JournalSkeleton';
import { CopyProfileLinkButton } from '@/components/profile/CopyProfileLinkButton';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileQuery } from '@/hooks/accounts/useProfile';

export function ProfileScreen({ route }: MemberScreenProps<'Profile'>): ReactElement {
  const profileQuery = useProfileQuery(route.params.handle);
  const handle = profileQuery.data?.handle;
  return (
    <Screen>
      <ScreenHeader
        title={`@${handle ?? route.params.handle}`}
        actions={handle !== undefined && <CopyProfileLinkButton handle={handle} />}
      />
      <OfflineBanner />
      <QueryBoundary query={profileQuery} loadingView={<JournalSkeleton hasProfile />}>
        {(profile) => <ProfileContent profile={profile} onRefresh={profileQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
