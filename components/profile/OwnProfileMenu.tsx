import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function OwnProfileMenu(): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();

  const actions: SheetAction[] = [
    { label: 'Fans and requests', icon: 'people-outline', onPress: () => navigation.navigate('Follows') },
    {
      label: 'Recently deleted',
      icon: 'trash-outline',
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
    { label: 'Uploads', icon: 'cloud-upload-outline', onPress: () => navigation.navigate('Uploads') },
    { label: 'Settings', icon: 'settings-outline', onPress: () => navigation.navigate('Settings') },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
    </>
  );
}
