import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRenditionActions } from './useRenditionActions';
import { DownloadSheet } from '@/components/downloads/DownloadSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { DELETED_MEDIA_RETENTION_DAYS } from '@/domain/limits';
import { getMediaLink } from '@/domain/links/appLinks';
import type { MediaView } from '@/domain/media/mediaViews';
import { useDownload } from '@/hooks/downloads/useDownload';
import { copyLink } from '@/hooks/links/copyLink';
import { useSaveOriginalMutation } from '@/hooks/media/useMediaMutations';
import { useSelectionMutation } from '@/hooks/mediaEdits/useMediaEdits';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { getMediaNoun } from '@/lib/media/mediaKindLabels';

export function ViewerMenu({ media }: { media: MediaView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const deleteMutation = useSelectionMutation('deleteSelection');
  const saveMutation = useSaveOriginalMutation();
  const download = useDownload();
  const renditionActions = useRenditionActions(media);
  const { id: mediaId, ownerDetails } = media;

  const actions: SheetAction[] = [
    { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink(getMediaLink(mediaId)) },
  ];
  if (!ownerDetails && media.isDownloadable) {
    actions.push({
      label: media.kind === 'audio' ? 'Save to a folder' : 'Save to library',
      icon: 'download-outline',
      onPress: () => download.startDownload({ items: [media] }),
    });
  }
  if (ownerDetails && media.purpose === 'post') {
    actions.push(
      {
        label: 'Edit details',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EditMedia', { items: [media] }),
      },
      {
        label: 'Save original',
        icon: 'download-outline',
        onPress: () => saveMutation.mutate({ mediaId, kind: media.kind, ...ownerDetails }),
      },
      ...renditionActions,
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteMutation.mutate([mediaId]),
        confirmation: {
          title: `Delete this ${getMediaNoun(media.kind)}?`,
          message: `It leaves your journal and every timeline. You can restore it from Recently deleted for ${DELETED_MEDIA_RETENTION_DAYS} days.`,
          confirmLabel: 'Delete',
        },
      },
    );
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
      <DownloadSheet download={download} />
    </>
  );
}
