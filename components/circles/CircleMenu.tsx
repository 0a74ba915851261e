import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CircleNameSheet } from './CircleNameSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { CircleView } from '@/domain/circles/circleSchemas';
import { useDeleteCircleMutation } from '@/hooks/circles/useCircles';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function CircleMenu({ circle }: { circle: CircleView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const nameSheet = useDisclosure();
  const deleteMutation = useDeleteCircleMutation();
  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: nameSheet.onOpen },
    {
      label: 'Delete circle',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteMutation.mutate(circle.id, { onSuccess: () => navigation.goBack() }),
      confirmation: {
        title: `Delete ${circle.name}?`,
        message: 'Its members lose access to what you shared with this circle. Your posts are kept.',
        confirmLabel: 'Delete',
      },
    },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Circle options" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
      <CircleNameSheet {...nameSheet} circle={circle} />
    </>
  );
}
