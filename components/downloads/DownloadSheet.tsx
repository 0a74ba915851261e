import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, PermissionNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WakeLock } from '@/components/ui/WakeLock';
import type { Download } from '@/hooks/downloads/useDownload';
import { useColors } from '@/hooks/ui/useTheme';
import { formatCount, formatNumber } from '@/lib/formatting/numbers';
import type { DownloadProgress } from '@/stores/downloads/saveDownloads';

function getTitle({ status, progress }: Download): string {
  const destination = progress?.hasAudio ? 'your phone' : 'your library';
  if (status === 'saving' || status === 'stopping') return `Saving to ${destination}`;
  if (progress?.totalCount === 0) return 'Nothing to save';
  if (!progress?.savedIds.length) return 'Not saved';
  return progress.savedIds.length === progress.totalCount ? `Saved to ${destination}` : 'Partly saved';
}

function describeProgress(progress: DownloadProgress | null): string {
  if (!progress) return 'Items are saved one at a time.';
  if (progress.totalCount === 0) return 'This album is empty.';
  return `${formatNumber(progress.savedIds.length)} of ${formatNumber(progress.totalCount)} saved`;
}

function SkippedNotices({ failedCount, unavailableCount }: DownloadProgress): ReactElement {
  return (
    <>
      {failedCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          isError
          message={`${formatCount(failedCount, 'item')} could not be prepared.`}
        />
      )}
      {unavailableCount > 0 && (
        <Notice
          icon="eye-off-outline"
          message={`${formatCount(unavailableCount, 'item is', 'items are')} no longer available.`}
        />
      )}
    </>
  );
}

/** The progress and result of a download. While it runs, dismissing the sheet stops it and keeps the sheet open. */
export function DownloadSheet({
  download,
  onClosed,
}: {
  download: Download;
  onClosed?: () => void;
}): ReactElement {
  const { isOpen, status, progress, error, resumeDownload, stopDownload, closeDownload } = download;
  const colors = useColors();
  const isRunning = status === 'saving' || status === 'stopping';
  const canResume = !isRunning && (status !== 'finished' || Boolean(progress?.failedCount));
  return (
    <Sheet
      isOpen={isOpen}
      onClose={status === 'saving' ? stopDownload : closeDownload}
      onClosed={onClosed}
      isDragDisabled={status === 'saving'}
      title={getTitle(download)}
    >
      {isRunning && <ActivityIndicator aria-label="Saving" color={colors.accent} />}
      <Text color="textSecondary" isCentered aria-live="polite">
        {describeProgress(progress)}
      </Text>
      <ProgressBar
        label="Saved items"
        fraction={progress?.totalCount ? progress.savedIds.length / progress.totalCount : 0}
        height={6}
      />
      {progress?.hasAudio && (
        <Notice icon="folder-outline" message="Audio goes to a folder that you choose." />
      )}
      {progress && <SkippedNotices {...progress} />}
      {status === 'refused' && <PermissionNotice message="Dayroll may not add to your library." />}
      {error && <ErrorNotice error={error} />}
      {canResume && <Button label={status === 'stopped' ? 'Continue' : 'Retry'} onPress={resumeDownload} />}
      {isRunning ? (
        <>
          <WakeLock />
          <Button label="Stop" variant="secondary" isLoading={status === 'stopping'} onPress={stopDownload} />
        </>
      ) : (
        <Button label="Done" variant={canResume ? 'secondary' : 'primary'} onPress={closeDownload} />
      )}
    </Sheet>
  );
}
