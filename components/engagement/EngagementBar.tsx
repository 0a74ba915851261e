import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareSheet } from '@/components/shares/ShareSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Engagement } from '@/domain/engagement/engagement';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { useLikeMutation } from '@/hooks/engagement/useEngagement';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatCount, formatNumber } from '@/lib/formatting/numbers';
import type { ColorName } from '@/lib/theme/colors';
import { SIZES, SPACING } from '@/lib/theme/metrics';

interface CountButtonProps {
  icon: IconName;
  label: string;
  count?: number;
  color?: ColorName;
  onPress: () => void;
}

function CountButton({ icon, label, count = 0, color, onPress }: CountButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size="lg" color={color} />
      {count > 0 && (
        <Text variant="callout" weight="medium" maxFontSizeMultiplier={1.4}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

interface EngagementBarProps extends MediaWithOwner {
  engagement: Engagement;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function EngagementBar({ media, owner, engagement, children }: EngagementBarProps): ReactElement {
  const navigation = useNavigation();
  const likeMutation = useLikeMutation();
  const shareSheet = useDisclosure();
  const { mediaId, isLiked, likeCount, commentCount, areCommentsOff } = engagement;
  return (
    <View style={styles.bar}>
      <CountButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'accent' : 'text'}
        label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        count={likeCount}
        onPress={() => likeMutation.mutate({ mediaId, isLiked: !isLiked })}
      />
      {(!areCommentsOff || media.ownerDetails) && (
        <CountButton
          icon="chatbubble-outline"
          label={formatCount(commentCount, 'comment')}
          count={commentCount}
          onPress={() => navigation.navigate('Comments', { mediaId })}
        />
      )}
      <CountButton icon="paper-plane-outline" label="Share" onPress={shareSheet.onOpen} />
      <View style={styles.trailing}>{children}</View>
      <ShareSheet {...shareSheet} media={media} owner={owner} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm + 2,
  },
  trailing: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
