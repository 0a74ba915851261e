import { useEffect, useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { MediaEditForm } from '@/components/mediaEdits/MediaEditForm';
import { MediaStrip } from '@/components/mediaEdits/MediaStrip';
import { WideningMoveSheet } from '@/components/mediaEdits/WideningMoveSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { MediaChanges } from '@/domain/media/mediaChanges';
import { useUpdateMediaMutation } from '@/hooks/mediaEdits/useMediaEdits';
import { formatCount } from '@/lib/formatting/numbers';

export function EditMediaScreen({ navigation, route }: MemberScreenProps<'EditMedia'>): ReactElement {
  const { items } = route.params;
  const [changes, setChanges] = useState<MediaChanges>({});
  const updateMutation = useUpdateMediaMutation();
  const hasChanges = Object.keys(changes).length > 0;
  const isSaved = updateMutation.data?.status === 'updated';
  const saveChanges = (): void => updateMutation.mutate({ mediaIds: items.map(({ id }) => id), changes });

  // Leaving after the render that turns the guard off keeps it from asking.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={items.length === 1 ? 'Edit details' : `Edit ${formatCount(items.length, 'item')}`}
        dismissal="close"
      />
      <ScreenBody>
        <MediaStrip items={items} />
        {items.length > 1 && (
          <Notice
            icon="copy-outline"
            message="What you change replaces each item’s own. The rest stays as it is."
          />
        )}
        <MediaEditForm items={items} changes={changes} onChange={setChanges} />
      </ScreenBody>
      <ScreenFooter>
        {updateMutation.isError && <ErrorNotice error={updateMutation.error} onRetry={saveChanges} />}
        <Button
          label="Save"
          isDisabled={!hasChanges}
          isLoading={updateMutation.isPending}
          onPress={saveChanges}
        />
      </ScreenFooter>
      <WideningMoveSheet mutation={updateMutation} />
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
