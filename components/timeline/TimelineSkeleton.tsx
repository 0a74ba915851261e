import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/ui/Skeleton';

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonRow />
      <SkeletonBlock height={260} />
      <SkeletonRow />
      <SkeletonBlock height={260} />
    </Skeleton>
  );
}
