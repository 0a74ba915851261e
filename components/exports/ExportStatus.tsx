import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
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
  if (status === 'failed')
    return (
      <Notice
        icon="alert-circle-outline"
        isError
        message="Your export could not be finished. Please start a new one."
      />
    );
  if (status === 'running') {
    return (
      <>
        <Text
          role="heading"
          variant="heading"
        >{`${formatNumber(exportedCount)} of ${formatCount(itemCount, 'item')} packed`}</Text>
        <ProgressBar label="Export" fraction={exportedCount / Math.max(itemCount, 1)} height={6} />
        <Text color="textSecondary">You can leave this screen. We’ll notify you when it’s ready.</Text>
      </>
    );
  }
  return (
    <>
      <Text role="heading" variant="heading">
        Your export is ready
      </Text>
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
      <Text
        variant="footnote"
        color="textSecondary"
      >{`Available until ${format(expiresAtMs, 'd MMMM')}. Originals can hold GPS data, so keep these files private.`}</Text>
    </>
  );
}
