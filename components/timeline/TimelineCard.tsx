import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PostMenu } from './PostMenu';
import { SharerLine } from './SharerLine';
import { AccountRow } from '@/components/accounts/AccountRow';
import { AudienceBadge } from '@/components/audience/AudienceBadge';
import { EngagementBar } from '@/components/engagement/EngagementBar';
import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaCaption } from '@/components/media/MediaCaption';
import { MediaRow } from '@/components/media/MediaRow';
import { MediaTile } from '@/components/media/MediaTile';
import { Text } from '@/components/ui/Text';
import type { TimelinePost } from '@/domain/media/mediaViews';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { createPostRows } from '@/lib/layout/justifiedRows';
import { formatMediaCount } from '@/lib/media/mediaKindLabels';
import { listExposureLabels } from '@/lib/media/photoDetailLabels';
import { SPACING } from '@/lib/theme/metrics';

export const TimelineCard = memo(function TimelineCard({
  post,
}: {
  post: TimelinePost;
}): ReactElement | null {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { owner, sharer, previewMedia, mediaCount, engagement } = post;
  const [leadMedia] = previewMedia;
  if (!leadMedia) return null;
  const remainingCount = mediaCount - previewMedia.length;

  return (
    <View testID="timeline-card" style={styles.card}>
      {sharer && <SharerLine sharer={sharer} />}
      <AccountRow
        account={owner}
        avatarShape="square"
        detail={joinDetails(
          leadMedia.locationName,
          formatTimeAgo(leadMedia.uploadedAtMs),
          mediaCount > 1 && formatMediaCount(previewMedia, mediaCount),
        )}
        onPress={() => navigation.navigate('Profile', { handle: owner.handle })}
      >
        <AudienceBadge privacy={leadMedia.privacy} />
        <PostMenu media={leadMedia} owner={owner} />
      </AccountRow>
      {createPostRows(previewMedia, width).map((row, index) => (
        <MediaRow
          key={index}
          row={row}
          isCentered
          renderTile={(media, size) => (
            <MediaTile
              media={media}
              {...size}
              onPress={() =>
                sharer
                  ? navigation.navigate('Media', { mediaId: media.id })
                  : navigation.navigate('Viewer', {
                      owner,
                      filter: { ownerId: owner.id, postId: post.id },
                      mediaId: media.id,
                      previewMedia,
                    })
              }
            >
              {remainingCount > 0 && media === previewMedia.at(-1) && (
                <MediaBadge corner="topRight" label={`+${formatNumber(remainingCount)}`} />
              )}
            </MediaTile>
          )}
        />
      ))}
      <EngagementBar media={leadMedia} owner={owner} engagement={engagement}>
        {mediaCount === 1 && leadMedia.photoDetails && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.exposure}>
            {joinDetails(...listExposureLabels(leadMedia.photoDetails))}
          </Text>
        )}
      </EngagementBar>
      <View style={styles.footer}>
        <MediaCaption media={leadMedia} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  exposure: { flexShrink: 1, paddingRight: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
