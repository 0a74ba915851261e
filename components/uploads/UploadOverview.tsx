import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { useRemainingUploadSec } from '@/hooks/uploads/useRemainingUploadSec';
import type { UploadSummary } from '@/hooks/uploads/useUploadState';
import { formatCount, formatNumber } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';
import { formatRemainingTime } from '@/lib/uploads/remainingTime';

function getHint(
  { activeItems, failedItems, isPaused }: UploadSummary,
  isOffline: boolean,
  remainingSec: number | null,
): string {
  if (activeItems.length === 0) return `${formatCount(failedItems.length, 'item')} could not be posted.`;
  if (isPaused) return 'Paused. Nothing is sent until you resume.';
  if (isOffline) return 'Waiting for a connection. Nothing is lost.';
  return remainingSec === null
    ? 'You can keep browsing.'
    : `${formatRemainingTime(remainingSec)}. You can keep browsing.`;
}

interface UploadOverviewProps {
  summary: UploadSummary;
  onRetryAll: () => void;
  onCancelAll: () => void;
}

export function UploadOverview({ summary, onRetryAll, onCancelAll }: UploadOverviewProps): ReactElement {
  const isOffline = useIsOffline();
  const remainingSec = useRemainingUploadSec();
  const { postedCount, totalCount, failedItems } = summary;
  return (
    <View style={styles.overview}>
      <Text role="heading" variant="title">
        {`${formatNumber(postedCount)} of ${formatNumber(totalCount)} posted`}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {getHint(summary, isOffline, remainingSec)}
      </Text>
      <ProgressBar label="All uploads" fraction={postedCount / totalCount} height={6} />
      {totalCount - postedCount > 1 && (
        <View style={styles.actions}>
          {failedItems.some((item) => item.failure?.canRetry) && (
            <Button label="Retry all" isCompact onPress={onRetryAll} />
          )}
          <Button label="Cancel all" variant="secondary" isCompact onPress={onCancelAll} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm, padding: SPACING.lg },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
});
