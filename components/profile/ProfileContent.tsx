import type { ReactElement } from 'react';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { JournalList } from '@/components/journal/JournalList';
import type { ProfileView } from '@/domain/accounts/accountViews';

/** The scrolling part of a profile, for its owner and for visitors. */
export function ProfileContent({
  profile,
  onRefresh,
}: {
  profile: ProfileView;
  onRefresh: () => void;
}): ReactElement {
  const header = <ProfileHeader profile={profile} actions={<ProfileActions profile={profile} />} />;
  return <JournalList owner={profile} header={header} onRefresh={onRefresh} />;
}
