import { useState, type ReactElement } from 'react';
import { PreviewViewerBar } from '@/components/profile/PreviewViewerBar';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { useOwnAccount, useOwnAccountQuery } from '@/hooks/accounts/useOwnAccount';

export function ViewAsScreen(): ReactElement {
  const { profile } = useOwnAccount();
  const accountQuery = useOwnAccountQuery();
  const [viewer, setViewer] = useState<PreviewViewer>({ type: 'public' });
  return (
    <Screen>
      <ScreenHeader title="View as" />
      <OfflineBanner detail="This preview may be out of date" />
      <PreviewViewerBar viewer={viewer} onChange={setViewer} />
      <ProfileContent profile={profile} viewAs={viewer} onRefresh={accountQuery.refetch} />
    </Screen>
  );
}
