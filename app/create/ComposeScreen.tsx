import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { DraftForm } from '@/components/compose/DraftForm';
import { DraftMediaStrip } from '@/components/compose/DraftMediaStrip';
import { RefusedFilesNotice } from '@/components/compose/RefusedFilesNotice';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  useAddDraftFilesMutation,
  useDraftActions,
  useDraftItems,
  usePostDraftMutation,
  useRefusedFiles,
} from '@/hooks/compose/useDraft';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatMediaCount } from '@/lib/media/mediaKindLabels';

export function ComposeScreen({ navigation }: MemberScreenProps<'Compose'>): ReactElement {
  const items = useDraftItems();
  const refusedFiles = useRefusedFiles();
  const { discardDraft, dismissRefusedFiles } = useDraftActions();
  const addMutation = useAddDraftFilesMutation();
  const postMutation = usePostDraftMutation();
  const discardSheet = useDisclosure();
  const hasItems = items.length > 0;

  function showPendingItems(): void {
    const isOpenedFromAlbum = navigation.getState().routes.at(-2)?.name === 'Album';
    if (isOpenedFromAlbum) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Journal' });
  }

  return (
    <Screen>
      <ScreenHeader
        title="New post"
        dismissal="close"
        actions={
          hasItems && (
            <IconButton icon="trash-outline" label="Discard draft" size="md" onPress={discardSheet.onOpen} />
          )
        }
      />
      <OfflineBanner detail="Your post will wait until you reconnect" />
      <ScreenBody>
        {addMutation.isError && <ErrorNotice error={addMutation.error} onRetry={addMutation.mutate} />}
        <RefusedFilesNotice files={refusedFiles} onDismiss={dismissRefusedFiles} />
        {hasItems && <DraftMediaStrip isAdding={addMutation.isPending} onAddMore={addMutation.mutate} />}
        {hasItems && <DraftForm />}
        {!hasItems && postMutation.isIdle && (
          <EmptyState
            icon="images-outline"
            title="What did you see today?"
            message="Choose as many photos and videos as you like. They are kept exactly as you shot them."
            action={{
              label: 'Choose from library',
              isLoading: addMutation.isPending,
              onPress: addMutation.mutate,
            }}
          />
        )}
      </ScreenBody>
      {hasItems && (
        <ScreenFooter>
          <Button
            label={`Post ${formatMediaCount(items)}`}
            isLoading={postMutation.isPending}
            isDisabled={addMutation.isPending}
            onPress={() => postMutation.mutate(undefined, { onSuccess: showPendingItems })}
          />
        </ScreenFooter>
      )}
      <ConfirmSheet
        {...discardSheet}
        title="Discard this draft?"
        message="Its caption and selection are lost. Your library is not changed."
        confirmLabel="Discard"
        onConfirm={() => {
          discardDraft();
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
