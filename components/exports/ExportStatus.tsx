import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ExportView } from '@/domain/exports/exportViews';
import { useDownloadArchiveMutation } from '@/hooks/exports/useExport';
import { formatByteCount, formatCount, formatNumber } from '@/lib/formatting/numbers';

export function ExportStatus({
  status,
  itemCount,
  exportedCount,
  archives,
  expiresAtMs,
}: ExportView): ReactElement {
  const downloadMutation = useDownloadArchiveMutation();
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your export could not be finished"
        message="Please start a new one."
      />
    );
  }
  if (status === 'running') {
    return (
      <EmptyState
        icon="archive-outline"
        title={`${formatNumber(exportedCount)} of ${formatCount(itemCount, 'item')} packed`}
        message="You can leave this screen. We’ll notify you when it’s ready."
      >
        <ProgressBar label="Export" fraction={exportedCount / Math.max(itemCount, 1)} height={6} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Your export is ready"
      message={`Available until ${format(expiresAtMs, 'd MMMM')}. Originals can hold GPS data, so keep these files private.`}
    >
      <OptionGroup>
        {archives.map(({ fileName, byteCount }) => (
          <OptionRow
            key={fileName}
            icon="archive-outline"
            label={fileName}
            value={formatByteCount(byteCount)}
            accessory={<Icon name="download-outline" color="accentText" />}
            onPress={() => downloadMutation.mutate(fileName)}
          />
        ))}
      </OptionGroup>
    </EmptyState>
  );
}
