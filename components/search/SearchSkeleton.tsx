import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function SearchSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index}>
          <SkeletonRow />
          <View style={styles.work}>
            <SkeletonBlock height={110} radius={RADII.control} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ work: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
