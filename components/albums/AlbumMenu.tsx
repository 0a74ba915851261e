import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CoverPickerSheet } from './CoverPickerSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useDeleteAlbumMutation } from '@/hooks/albums/useAlbumMutations';
import { useComposeInAlbum } from '@/hooks/compose/useComposeInAlbum';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

/** The owner's controls in an album's header. */
export function AlbumMenu({ album }: { album: AlbumView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const coverSheet = useDisclosure();
  const deleteMutation = useDeleteAlbumMutation();
  const composeInAlbum = useComposeInAlbum(album);

  const actions: SheetAction[] = [
    {
      label: 'Edit album',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('AlbumEditor', { album }),
    },
    { label: 'Choose a cover', icon: 'image-outline', onPress: coverSheet.onOpen },
    {
      label: 'Delete album',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteMutation.mutate(album.id, { onSuccess: () => navigation.goBack() }),
      confirmation: {
        title: 'Delete this album?',
        message: 'Its items stay in your journal, and no one new can see them.',
        confirmLabel: 'Delete',
      },
    },
  ];
  return (
    <>
      <IconButton icon="add" label="Post to this album" onPress={composeInAlbum} />
      <IconButton icon="ellipsis-horizontal" label="Album options" onPress={menu.onOpen} />
      <ActionSheet {...menu} actions={actions} />
      <CoverPickerSheet {...coverSheet} album={album} />
    </>
  );
}
