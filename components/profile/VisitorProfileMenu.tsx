import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBlockAction } from '@/components/blocks/useBlockAction';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function VisitorProfileMenu({ profile }: { profile: ProfileView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const blockAction = useBlockAction(profile, () => navigation.goBack());
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Account options" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={[blockAction]} />
    </>
  );
}
