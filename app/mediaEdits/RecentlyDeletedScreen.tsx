import { differenceInDays } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaTile } from '@/components/media/MediaTile';
import { SelectionBar } from '@/components/mediaEdits/SelectionBar';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { DELETED_MEDIA_RETENTION_DAYS } from '@/domain/limits';
import { useDeletedMediaQuery, useSelectionMutation } from '@/hooks/mediaEdits/useMediaEdits';
import { useMediaSelection } from '@/hooks/mediaEdits/useMediaSelection';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatCount } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

function formatDaysLeft(expiresAtMs: number): string {
  return formatCount(
    Math.min(differenceInDays(expiresAtMs, new Date()) + 1, DELETED_MEDIA_RETENTION_DAYS),
    'day',
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const deletedQuery = useDeletedMediaQuery();
  const selection = useMediaSelection(deletedQuery.items);
  const restoreMutation = useSelectionMutation('restoreSelection');
  const purgeMutation = useSelectionMutation('purgeSelection');
  const purgeSheet = useDisclosure();
  const mediaIds = selection.items.map(({ id }) => id);
  const endOnSuccess = { onSuccess: selection.endSelection };

  const hint = (
    <Text variant="footnote" color="textSecondary" style={styles.hint}>
      Only you see these. Select items to restore them, with the album and audience that they had.
    </Text>
  );
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      <OfflineBanner detail="This needs a connection" />
      <MediaGrid
        pagedQuery={deletedQuery}
        header={deletedQuery.items.length > 0 ? hint : undefined}
        renderTile={(media, size) => (
          <MediaTile
            media={media}
            {...size}
            isSelected={selection.isSelected(media.id)}
            onPress={() => selection.toggleItem(media.id)}
          >
            <MediaBadge label={formatDaysLeft(media.expiresAtMs)} />
          </MediaTile>
        )}
        emptyView={
          <EmptyState
            icon="trash-outline"
            title="Nothing here"
            message={`What you delete waits here for ${DELETED_MEDIA_RETENTION_DAYS} days, in case you change your mind.`}
          />
        }
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          actions={[
            {
              label: 'Restore',
              variant: 'primary',
              isLoading: restoreMutation.isPending,
              onPress: () => restoreMutation.mutate(mediaIds, endOnSuccess),
            },
            {
              label: 'Delete for good',
              variant: 'danger',
              isLoading: purgeMutation.isPending,
              onPress: purgeSheet.onOpen,
            },
          ]}
        />
      )}
      <ConfirmSheet
        {...purgeSheet}
        title={`Delete ${formatCount(mediaIds.length, 'item')} for good?`}
        message="The originals and every copy are erased. This can’t be undone."
        confirmLabel="Delete for good"
        onConfirm={() => purgeMutation.mutate(mediaIds, endOnSuccess)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.lg } });
