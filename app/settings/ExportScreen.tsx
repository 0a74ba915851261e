import type { ReactElement } from 'react';
import { ExportStatus } from '@/components/exports/ExportStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useExportQuery, useStartExportMutation } from '@/hooks/exports/useExport';

export function ExportScreen(): ReactElement {
  const startMutation = useStartExportMutation();
  const startProps = { isLoading: startMutation.isPending, onPress: () => startMutation.mutate() };
  return (
    <Screen>
      <ScreenHeader title="Export my data" />
      <OfflineBanner />
      <QueryBoundary query={useExportQuery()} loadingView={<ListSkeleton />}>
        {(currentExport) =>
          currentExport ? (
            <>
              <ScreenBody>
                <ExportStatus {...currentExport} />
              </ScreenBody>
              {currentExport.status !== 'running' && (
                <ScreenFooter hasDivider={false}>
                  <Button label="Start a new export" variant="secondary" {...startProps} />
                </ScreenFooter>
              )}
            </>
          ) : (
            <EmptyState
              icon="archive-outline"
              title="Take everything with you"
              message="ZIP files of every original by day, with your captions, albums, circles, events and the messages you wrote."
              action={{ label: 'Start export', ...startProps }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
