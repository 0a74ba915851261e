import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AlbumCover } from '@/components/albums/AlbumCover';
import { CircleIcon } from '@/components/circles/CircleIcon';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAlbumListQuery } from '@/hooks/albums/useAlbumQueries';
import { useCirclesQuery } from '@/hooks/circles/useCircles';
import { useSession } from '@/hooks/session/useSession';
import { useAddRepostMutation, useShareToCircleMutation } from '@/hooks/shares/useShares';
import { formatCount } from '@/lib/formatting/numbers';

interface DestinationListProps {
  mediaId: string;
  onDone: () => void;
}

function RowButton(props: ButtonProps): ReactElement {
  return <Button {...props} variant="secondary" isCompact />;
}

export function CircleShareList({ mediaId, onDone }: DestinationListProps): ReactElement {
  const shareMutation = useShareToCircleMutation(mediaId);
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      <QueryBoundary query={useCirclesQuery()} loadingView={<ListSkeleton />}>
        {(circles) =>
          circles.length === 0 ? (
            <EmptyState
              icon="ellipse-outline"
              title="No circles yet"
              message="Create one under Circles in your journal."
            />
          ) : (
            circles.map((circle) => (
              <ListRow
                key={circle.id}
                picture={<CircleIcon />}
                label={circle.name}
                detail={formatCount(circle.memberCount, 'member')}
              >
                <RowButton
                  label="Share"
                  accessibilityLabel={`Share with ${circle.name}`}
                  isDisabled={shareMutation.isPending || circle.memberCount === 0}
                  onPress={() => shareMutation.mutate(circle, { onSuccess: onDone })}
                />
              </ListRow>
            ))
          )
        }
      </QueryBoundary>
    </ScrollView>
  );
}

export function AlbumShareList({ mediaId, onDone }: DestinationListProps): ReactElement {
  const albumsQuery = useAlbumListQuery(useSession().accountId);
  const repostMutation = useAddRepostMutation(mediaId);
  return (
    <View style={styles.list}>
      <PagedList
        pagedQuery={albumsQuery}
        rows={albumsQuery.items}
        extraData={repostMutation.isPending}
        keyExtractor={(album) => album.id}
        renderItem={({ item: album }) => (
          <ListRow
            picture={<AlbumCover cover={album.cover} />}
            label={album.title}
            detail={formatCount(album.mediaCount, 'item')}
          >
            <RowButton
              label="Add"
              accessibilityLabel={`Add to ${album.title}`}
              isDisabled={repostMutation.isPending}
              onPress={() => repostMutation.mutate(album, { onSuccess: onDone })}
            />
          </ListRow>
        )}
        loadingView={<ListSkeleton />}
        emptyView={
          <EmptyState
            icon="albums-outline"
            title="No albums yet"
            message="Create one under Albums in your journal."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
