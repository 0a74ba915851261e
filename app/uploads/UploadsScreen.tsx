import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UploadOverview } from '@/components/uploads/UploadOverview';
import { UploadRow } from '@/components/uploads/UploadRow';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useUploadActions } from '@/hooks/uploads/useUploadActions';
import { useUploadSummary } from '@/hooks/uploads/useUploadState';
import { formatCount } from '@/lib/formatting/numbers';

export function UploadsScreen({ navigation }: MemberScreenProps<'Uploads'>): ReactElement {
  const summary = useUploadSummary();
  const { retryItems, cancelItems, setPaused } = useUploadActions();
  const cancelSheet = useDisclosure();
  const { failedItems, activeItems, postedCount, isPaused } = summary;
  const items = useMemo(() => [...failedItems, ...activeItems], [failedItems, activeItems]);

  return (
    <Screen>
      <ScreenHeader
        title="Uploads"
        actions={
          (isPaused || activeItems.length > 0) && (
            <Button
              label={isPaused ? 'Resume' : 'Pause'}
              variant="link"
              onPress={() => setPaused(!isPaused)}
            />
          )
        }
      />
      <OfflineBanner detail="Uploads continue when you reconnect" />
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <UploadRow item={item} onRetry={retryItems} onCancel={cancelItems} />}
          ListHeaderComponent={
            <UploadOverview
              summary={summary}
              onRetryAll={() => retryItems(failedItems)}
              onCancelAll={cancelSheet.onOpen}
            />
          }
        />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title={postedCount > 0 ? `${formatCount(postedCount, 'item')} posted` : 'Nothing is waiting'}
          message="Everything you have posted is in your journal."
          action={{ label: 'Open journal', onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }) }}
        />
      )}
      <ConfirmSheet
        {...cancelSheet}
        title="Cancel these uploads?"
        message={`${formatCount(items.length, 'item')} will not be posted. What is already posted stays.`}
        confirmLabel="Cancel uploads"
        onConfirm={() => cancelItems(items)}
      />
    </Screen>
  );
}
