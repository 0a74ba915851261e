import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlbumCover } from './AlbumCover';
import { useAlbumAudienceLabel } from './useAlbumAudienceLabel';
import { PRIVACY_LABELS } from '@/components/audience/privacyLabels';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { NameForm } from '@/components/ui/NameForm';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { albumTitleSchema } from '@/domain/albums/albumSchemas';
import type { AlbumReference, AlbumView } from '@/domain/albums/albumViews';
import type { Audience } from '@/domain/visibility/audience';
import { useCreateAlbumMutation } from '@/hooks/albums/useAlbumMutations';
import { getAlbumReference, useAlbumListQuery } from '@/hooks/albums/useAlbumQueries';
import { useSession } from '@/hooks/session/useSession';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';

interface AlbumChoices {
  /** Null is "No album". Undefined checks nothing. */
  selectedId: string | null | undefined;
  onSelect: (album: AlbumReference | null) => void;
}

function AlbumChoice({ album, selectedId, onSelect }: AlbumChoices & { album: AlbumView }): ReactElement {
  return (
    <ChoiceRow
      role="radio"
      picture={<AlbumCover cover={album.cover} />}
      label={album.title}
      detail={joinDetails(useAlbumAudienceLabel(album), formatCount(album.mediaCount, 'item'))}
      isChecked={album.id === selectedId}
      onPress={() => onSelect(getAlbumReference(album))}
    />
  );
}

function AlbumChoiceList({ selectedId, onSelect }: AlbumChoices): ReactElement {
  const albumsQuery = useAlbumListQuery(useSession().accountId);
  return (
    <View style={styles.list}>
      <PagedList
        pagedQuery={albumsQuery}
        rows={albumsQuery.items}
        keyExtractor={(album) => album.id}
        header={
          <ChoiceRow
            role="radio"
            picture={<AlbumCover cover={null} />}
            label="No album"
            detail="In your journal only"
            isChecked={selectedId === null}
            onPress={() => onSelect(null)}
          />
        }
        renderItem={({ item }) => <AlbumChoice album={item} selectedId={selectedId} onSelect={onSelect} />}
        loadingView={<ListSkeleton />}
        emptyView={
          <EmptyState
            icon="albums-outline"
            title="No albums yet"
            message="Create one to keep these together."
          />
        }
      />
    </View>
  );
}

interface AlbumPickerSheetProps extends AlbumChoices {
  isOpen: boolean;
  onClose: () => void;
  /** The audience of an album that is created here. */
  newAlbumAudience: Audience;
}

/** `onSelect` runs once the sheet has closed. */
export function AlbumPickerSheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
  newAlbumAudience,
}: AlbumPickerSheetProps): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  const createMutation = useCreateAlbumMutation();
  const { closeAndRun, runDeferred } = useDeferredAction(onClose);
  const selectAlbum = (album: AlbumReference | null): void => closeAndRun(() => onSelect(album));

  function handleClosed(): void {
    setIsCreating(false);
    createMutation.reset();
    runDeferred();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={isCreating ? 'New album' : 'Choose an album'}
      isTall={!isCreating}
    >
      {isCreating ? (
        <NameForm
          label="Title"
          hint={`Its audience starts as “${PRIVACY_LABELS[newAlbumAudience.privacy].label}”. You can change that in the album.`}
          schema={albumTitleSchema}
          submitLabel="Create"
          mutation={createMutation}
          onSubmit={(title) =>
            createMutation.mutate(
              { title, audience: newAlbumAudience, isPortfolio: false, isDownloadEnabled: false },
              { onSuccess: selectAlbum },
            )
          }
        />
      ) : (
        <>
          <AlbumChoiceList selectedId={selectedId} onSelect={selectAlbum} />
          <Button label="New album" icon="add" variant="secondary" onPress={() => setIsCreating(true)} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
