import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountRow } from '@/components/accounts/AccountRow';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

export function ConversationHeader({
  profile,
  actions,
}: {
  profile: ProfileView;
  actions: SheetAction[];
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const reportAction = useReportAction({ type: 'account', id: profile.id }, profile);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.account}>
        <AccountRow
          account={profile}
          detail={profile.isFollowedByViewer && profile.isFollowingViewer ? 'Friend' : undefined}
          onPress={() => navigation.navigate('Profile', { handle: profile.handle })}
        />
      </View>
      <IconButton icon="ellipsis-horizontal" label="Conversation options" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={[reportAction, ...actions]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  account: { flex: 1, marginHorizontal: -SPACING.md, pointerEvents: 'box-none' },
}));
