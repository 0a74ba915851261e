import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import type { MediaUpdateResult } from '@/domain/media/mediaChanges';
import type { UpdateMediaMutation } from '@/hooks/mediaEdits/useMediaEdits';
import { formatCount } from '@/lib/formatting/numbers';

/** Opens when the server holds back a move that could widen access, and repeats the update once confirmed. */
export function WideningMoveSheet({ mutation }: { mutation: UpdateMediaMutation }): ReactElement {
  const [answeredResult, setAnsweredResult] = useState<MediaUpdateResult>();
  const { data: result, variables } = mutation;
  const widenedCount = result?.status === 'needsConfirmation' ? result.widenedCount : 0;
  return (
    <ConfirmSheet
      isOpen={widenedCount > 0 && result !== answeredResult}
      onClose={() => setAnsweredResult(result)}
      title="Show to more people?"
      message={`After this move, people who can’t see ${widenedCount === 1 ? 'this item' : `${formatCount(widenedCount, 'item')} of these`} now may be able to.`}
      confirmLabel="Move and share"
      onConfirm={() => variables && mutation.mutate({ ...variables, isWideningConfirmed: true })}
    />
  );
}
