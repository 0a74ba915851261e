import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { MediaView } from '@/domain/media/mediaViews';
import { copyLink } from '@/hooks/links/copyLink';
import { useDeleteMediaMutation, useSaveOriginalMutation } from '@/hooks/media/useMediaMutations';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { getMediaLink } from '@/lib/links/appLinks';

export function ViewerMenu({ media }: { media: MediaView }): ReactElement {
  const menu = useDisclosure();
  const deleteMutation = useDeleteMediaMutation();
  const saveMutation = useSaveOriginalMutation();
  const { id: mediaId, ownerDetails } = media;

  const actions: SheetAction[] = [
    { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink(getMediaLink(mediaId)) },
  ];
  if (ownerDetails) {
    actions.push(
      {
        label: 'Save original',
        icon: 'download-outline',
        onPress: () => saveMutation.mutate({ mediaId, ...ownerDetails }),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteMutation.mutate(mediaId),
        confirmation: {
          title: 'Delete this photo?',
          message: 'It leaves your journal and every timeline, with its original.',
          confirmLabel: 'Delete',
        },
      },
    );
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
    </>
  );
}
