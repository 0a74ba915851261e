import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';
import { RADII } from '@/lib/theme/metrics';

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonRow avatarRadius={RADII.card} />
      <SkeletonBlock height={260} />
      <SkeletonRow avatarRadius={RADII.card} />
      <SkeletonBlock height={260} />
    </Skeleton>
  );
}
