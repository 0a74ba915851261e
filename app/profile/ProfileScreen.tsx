import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { JournalSkeleton } from '@/components/journal/JournalSkeleton';
import { CopyProfileLinkButton } from '@/components/profile/CopyProfileLinkButton';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { VisitorProfileMenu } from '@/components/profile/VisitorProfileMenu';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileQuery } from '@/hooks/accounts/useProfile';
import { useSession } from '@/hooks/session/useSession';

export function ProfileScreen({ route }: MemberScreenProps<'Profile'>): ReactElement {
  const profileQuery = useProfileQuery(route.params.handle);
  const { accountId } = useSession();
  const { data } = profileQuery;
  return (
    <Screen>
      <ScreenHeader
        title={`@${data?.handle ?? route.params.handle}`}
        actions={
          data && (
            <>
              <CopyProfileLinkButton handle={data.handle} />
              {data.id !== accountId && <VisitorProfileMenu profile={data} />}
            </>
          )
        }
      />
      <OfflineBanner />
      <QueryBoundary query={profileQuery} loadingView={<JournalSkeleton hasProfile />}>
        {(profile) => <ProfileContent profile={profile} onRefresh={profileQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
