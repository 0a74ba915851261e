import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function EventPageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={170} />
      <View style={styles.titles}>
        <SkeletonBlock width="28%" height={10} radius={RADII.control} />
        <SkeletonBlock width="75%" height={28} radius={RADII.control} />
      </View>
      <SkeletonRow avatarRadius={RADII.card} />
      <SkeletonRow avatarRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ titles: { gap: SPACING.md, padding: SPACING.lg } });
