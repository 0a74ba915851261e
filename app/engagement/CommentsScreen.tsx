import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { CommentComposer } from '@/components/engagement/CommentComposer';
import { CommentRow } from '@/components/engagement/CommentRow';
import { MediaSummaryRow } from '@/components/media/MediaSummaryRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import {
  useCommentsQuery,
  useEngagementQuery,
  useSetCommentsOffMutation,
} from '@/hooks/engagement/useEngagement';
import { useMediaQuery } from '@/hooks/media/useMediaQueries';

export function CommentsScreen({ route }: MemberScreenProps<'Comments'>): ReactElement {
  const { mediaId } = route.params;
  const commentsQuery = useCommentsQuery(mediaId);
  const engagement = useEngagementQuery(mediaId).data;
  const source = useMediaQuery(mediaId).data;
  const commentsOffMutation = useSetCommentsOffMutation(mediaId);
  const areCommentsOff = engagement?.areCommentsOff ?? false;

  return (
    <Screen>
      <ScreenHeader
        title="Comments"
        actions={
          source?.media.ownerDetails && (
            <Button
              label={areCommentsOff ? 'Turn on' : 'Turn off'}
              accessibilityLabel={areCommentsOff ? 'Turn comments on' : 'Turn comments off'}
              variant="link"
              isDisabled={commentsOffMutation.isPending}
              onPress={() => commentsOffMutation.mutate(!areCommentsOff)}
            />
          )
        }
      />
      <OfflineBanner />
      <PagedList
        pagedQuery={commentsQuery}
        rows={commentsQuery.items}
        header={source && <MediaSummaryRow {...source} />}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow mediaId={mediaId} comment={item} />}
        loadingView={<ListSkeleton />}
        emptyView={
          areCommentsOff ? (
            <EmptyState
              icon="chatbubble-outline"
              title="Comments are off"
              message="Earlier comments are hidden until they are turned on again."
            />
          ) : (
            <EmptyState
              icon="chatbubble-outline"
              title="No comments yet"
              message="Everyone who can see this post can read its comments."
            />
          )
        }
      />
      {engagement && !areCommentsOff && <CommentComposer mediaId={mediaId} />}
    </Screen>
  );
}
