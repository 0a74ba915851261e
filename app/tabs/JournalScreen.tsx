import type { ReactElement } from 'react';
import { CopyProfileLinkButton } from '@/components/profile/CopyProfileLinkButton';
import { OwnProfileMenu } from '@/components/profile/OwnProfileMenu';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { UploadBanner } from '@/components/uploads/UploadBanner';
import { useOwnAccount, useOwnAccountQuery } from '@/hooks/accounts/useOwnAccount';
import { useRefetchOnFocus } from '@/hooks/queries/useRefetchOnFocus';
import { useSession } from '@/hooks/session/useSession';

export function JournalScreen(): ReactElement {
  const { profile } = useOwnAccount();
  const accountQuery = useOwnAccountQuery();
  useRefetchOnFocus(useSession().trpc.accounts.getOwnAccount.queryKey());
  return (
    <Screen isTab>
      <TopBar
        title={<Text variant="headline" numberOfLines={1}>{`@${profile.handle}`}</Text>}
        actions={
          <>
            <CopyProfileLinkButton handle={profile.handle} />
            <OwnProfileMenu />
          </>
        }
      />
      <UploadBanner />
      <ProfileContent profile={profile} onRefresh={accountQuery.refetch} />
    </Screen>
  );
}
