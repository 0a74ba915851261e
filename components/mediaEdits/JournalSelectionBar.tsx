import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SelectionBar } from './SelectionBar';
import { WideningMoveSheet } from './WideningMoveSheet';
import { AlbumPickerSheet } from '@/components/albums/AlbumPickerSheet';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { DELETED_MEDIA_RETENTION_DAYS } from '@/domain/limits';
import { createAudience, getStricterAudience } from '@/domain/visibility/audience';
import { useSelectionMutation, useUpdateMediaMutation } from '@/hooks/mediaEdits/useMediaEdits';
import type { MediaSelection } from '@/hooks/mediaEdits/useMediaSelection';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatCount } from '@/lib/formatting/numbers';
import { getSharedAudience, getSharedValue } from '@/lib/mediaEdits/sharedValues';

/** Edits, moves or deletes a selection of the member's own items. */
export function JournalSelectionBar({ selection }: { selection: MediaSelection }): ReactElement {
  const navigation = useNavigation();
  const { items, endSelection } = selection;
  const albumSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const moveMutation = useUpdateMediaMutation(endSelection);
  const deleteMutation = useSelectionMutation('deleteSelection');
  const mediaIds = items.map(({ id }) => id);

  function editItems(): void {
    endSelection();
    navigation.navigate('EditMedia', { items });
  }

  return (
    <SelectionBar
      selection={selection}
      actions={[
        { label: 'Edit', icon: 'pencil-outline', onPress: editItems },
        {
          label: 'Move',
          icon: 'albums-outline',
          isLoading: moveMutation.isPending,
          onPress: albumSheet.onOpen,
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          variant: 'danger',
          isLoading: deleteMutation.isPending,
          onPress: deleteSheet.onOpen,
        },
      ]}
    >
      {moveMutation.isError && (
        <ErrorNotice error={moveMutation.error} onRetry={() => moveMutation.mutate(moveMutation.variables)} />
      )}
      <AlbumPickerSheet
        {...albumSheet}
        selectedId={getSharedValue(items, ({ ownerDetails }) => ownerDetails?.album?.id ?? null)}
        newAlbumAudience={getStricterAudience(
          getSharedAudience(items, null) ?? createAudience('private'),
          null,
        )}
        onSelect={(album) => moveMutation.mutate({ mediaIds, changes: { albumId: album?.id ?? null } })}
      />
      <WideningMoveSheet mutation={moveMutation} />
      <ConfirmSheet
        {...deleteSheet}
        title={`Delete ${formatCount(items.length, 'item')}?`}
        message={`No one else can see deleted items. You can restore them from Recently deleted for ${DELETED_MEDIA_RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        onConfirm={() => deleteMutation.mutate(mediaIds, { onSuccess: endSelection })}
      />
    </SelectionBar>
  );
}
