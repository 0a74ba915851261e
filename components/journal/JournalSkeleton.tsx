import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

export function JournalSkeleton({ hasProfile }: { hasProfile?: boolean }): ReactElement {
  return (
    <Skeleton>
      {hasProfile && (
        <View style={styles.profile}>
          <SkeletonBlock width={92} height={92} radius={RADII.pill} />
          <SkeletonBlock width="45%" height={20} radius={RADII.control} />
          <SkeletonBlock width="60%" height={12} radius={RADII.control} />
          <SkeletonBlock height={SIZES.compactControl} radius={RADII.control} />
        </View>
      )}
      <View style={styles.heading}>
        <SkeletonBlock width="40%" height={16} radius={RADII.control} />
      </View>
      <View style={styles.row}>
        <SkeletonBlock width="65%" height={170} />
        <SkeletonBlock width="35%" height={170} />
      </View>
      <View style={styles.row}>
        <SkeletonBlock width="40%" height={120} />
        <SkeletonBlock width="60%" height={120} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  heading: { padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SIZES.mediaGap, paddingBottom: SIZES.mediaGap },
});
