import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBlockAction } from '@/components/blocks/useBlockAction';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function VisitorProfileMenu({ profile }: { profile: ProfileView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const blockAction = useBlockAction(profile, () => navigation.goBack());
  const reportAction = useReportAction({ type: 'account', id: profile.id }, profile);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Account options" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={[reportAction, blockAction]} />
    </>
  );
}
