import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function ConversationSkeleton(): ReactElement {
  return (
    <View style={styles.frame}>
      <Skeleton>
        <View style={styles.bubbles}>
          <SkeletonBlock width="70%" height={60} radius={RADII.sheet} />
          <SkeletonBlock width="45%" height={40} radius={RADII.sheet} />
        </View>
        <View style={[styles.bubbles, styles.ownBubbles]}>
          <SkeletonBlock width="35%" height={40} radius={RADII.sheet} />
          <SkeletonBlock width="60%" height={60} radius={RADII.sheet} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  bubbles: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  ownBubbles: { alignItems: 'flex-end' },
});
