import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import type { ProfileTabProps } from './ProfileTabProps';
import { AlbumList } from '@/components/albums/AlbumList';
import { HostEventList } from '@/components/events/HostEventList';
import { JournalTab } from '@/components/journal/JournalTab';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useSession } from '@/hooks/session/useSession';

const TAB_LABELS = { journal: 'Journal', albums: 'Albums', events: 'Events' };
type ProfileTab = keyof typeof TAB_LABELS;

const TAB_LISTS: Record<ProfileTab, (props: ProfileTabProps) => ReactElement> = {
  journal: JournalTab,
  albums: AlbumList,
  events: HostEventList,
};

interface ProfileContentProps extends Pick<ProfileTabProps, 'viewAs' | 'onRefresh'> {
  profile: ProfileView;
}

/** The scrolling part of a profile, for its owner, for visitors and for the owner's previews. */
export function ProfileContent({ profile, viewAs, onRefresh }: ProfileContentProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useSession().accountId === profile.id && !viewAs;
  const [tab, setTab] = useState<ProfileTab>('journal');
  const TabList = TAB_LISTS[tab];
  const header = (
    <>
      <ProfileHeader
        profile={profile}
        onFollowersPress={isOwner ? () => navigation.navigate('Follows') : undefined}
        actions={!viewAs && <ProfileActions profile={profile} />}
      />
      <SegmentedTabs labels={TAB_LABELS} value={tab} onChange={setTab} />
    </>
  );
  return <TabList owner={profile} viewAs={viewAs} header={header} onRefresh={onRefresh} />;
}
