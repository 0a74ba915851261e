import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSignOutMutation } from '@/hooks/auth/useAuthMutations';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useUploadSummary } from '@/hooks/uploads/useUploadState';
import { formatCount } from '@/lib/formatting/numbers';

export function OwnProfileMenu(): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const signOutMutation = useSignOutMutation();
  const { totalCount, postedCount } = useUploadSummary();
  const pendingCount = totalCount - postedCount;

  const actions: SheetAction[] = [
    { label: 'Fans and requests', icon: 'people-outline', onPress: () => navigation.navigate('Follows') },
    {
      label: 'Search and messages',
      icon: 'shield-outline',
      onPress: () => navigation.navigate('ContactPrivacy'),
    },
    { label: 'Blocked accounts', icon: 'ban-outline', onPress: () => navigation.navigate('BlockedAccounts') },
    {
      label: 'Recently deleted',
      icon: 'trash-outline',
      onPress: () => navigation.navigate('RecentlyDeleted'),
    },
    { label: 'Uploads', icon: 'cloud-upload-outline', onPress: () => navigation.navigate('Uploads') },
    {
      label: 'Sign out',
      icon: 'log-out-outline',
      isDestructive: true,
      onPress: signOutMutation.mutate,
      confirmation: {
        title: 'Sign out?',
        message:
          pendingCount > 0
            ? `${formatCount(pendingCount, 'upload')} will wait on this phone until you sign in again.`
            : 'Your journal stays as it is. You can sign in again at any time.',
        confirmLabel: 'Sign out',
      },
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
    </>
  );
}
