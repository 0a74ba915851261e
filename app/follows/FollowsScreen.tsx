import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountList } from '@/components/accounts/AccountList';
import { FollowApprovalRow } from '@/components/follows/FollowApprovalRow';
import { FollowButton } from '@/components/follows/FollowButton';
import { FollowRequestButtons, RemoveFollowerButton } from '@/components/follows/FollowerActions';
import { useSearchAction } from '@/components/search/useSearchAction';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionGroup } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { getJournalLink } from '@/domain/links/appLinks';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useFollowListQuery, type FollowListName } from '@/hooks/follows/useFollowLists';
import { copyLink } from '@/hooks/links/copyLink';
import { SPACING } from '@/lib/theme/metrics';

const TAB_LABELS: Record<FollowListName, string> = {
  listFollowers: 'Fans',
  listFollowees: 'Following',
  listRequests: 'Requests',
};

const ROW_ACTIONS: Record<FollowListName, (profile: ProfileView) => ReactElement> = {
  listFollowers: (profile) => <RemoveFollowerButton account={profile} />,
  listFollowees: (profile) => <FollowButton profile={profile} />,
  listRequests: (profile) => <FollowRequestButtons account={profile} />,
};

const EMPTY_TEXTS: Record<FollowListName, { title: string; message: string }> = {
  listFollowers: {
    title: 'No fans yet',
    message: 'Share the link to your journal so that people can find you.',
  },
  listFollowees: {
    title: 'You follow no one yet',
    message: 'Become a fan of an account to see its posts on your timeline.',
  },
  listRequests: { title: 'No requests', message: 'While you approve new fans, their requests wait here.' },
};

export function FollowsScreen({ route }: MemberScreenProps<'Follows'>): ReactElement {
  const [listName, setListName] = useState(route.params?.listName ?? 'listFollowers');
  const listQuery = useFollowListQuery(listName);
  const { handle } = useOwnAccount().profile;
  const emptyActions: Partial<Record<FollowListName, ButtonProps>> = {
    listFollowers: {
      label: 'Copy link',
      icon: 'link-outline',
      onPress: () => copyLink(getJournalLink(handle)),
    },
    listFollowees: useSearchAction(),
  };
  return (
    <Screen>
      <ScreenHeader title="Fans" />
      <SegmentedTabs labels={TAB_LABELS} value={listName} onChange={setListName} />
      <OfflineBanner />
      <AccountList
        key={listName}
        pagedQuery={listQuery}
        header={
          <View style={listName === 'listFollowees' ? styles.spacer : styles.setting}>
            {listName !== 'listFollowees' && (
              <OptionGroup>
                <FollowApprovalRow />
              </OptionGroup>
            )}
          </View>
        }
        renderActions={ROW_ACTIONS[listName]}
        emptyView={
          <EmptyState icon="people-outline" {...EMPTY_TEXTS[listName]} action={emptyActions[listName]} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  setting: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  spacer: { height: SPACING.sm },
});
