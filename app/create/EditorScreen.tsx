import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorWorkspace } from '@/components/editor/EditorWorkspace';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MediaScreenFrame } from '@/components/ui/MediaScreenFrame';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useDraftActions } from '@/hooks/compose/useDraft';
import { useEditHistory } from '@/hooks/editor/useEditHistory';
import { useEditSourceMutation, useSaveEditsMutation } from '@/hooks/editor/usePhotoEditing';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useColors } from '@/hooks/ui/useTheme';
import { getMediaNoun } from '@/lib/media/mediaKindLabels';

export function EditorScreen({ navigation, route }: MemberScreenProps<'Editor'>): ReactElement {
  const { item, isNewCapture } = route.params;
  const colors = useColors();
  const history = useEditHistory(item.edit?.operations ?? []);
  const sourceMutation = useEditSourceMutation(item);
  const saveMutation = useSaveEditsMutation(item);
  const { removeItem } = useDraftActions();
  const discardSheet = useDisclosure();
  const [isDiscarded, setIsDiscarded] = useState(false);

  // Leaving follows the render that lifts the guard.
  const isSaved = saveMutation.isSuccess;
  useEffect(() => {
    if (isSaved) navigation.popTo('Compose');
    else if (isDiscarded) navigation.replace('Capture');
  }, [isSaved, isDiscarded, navigation]);

  return (
    <MediaScreenFrame>
      <EditorHeader
        cancelLabel="Cancel"
        onCancel={isNewCapture ? discardSheet.onOpen : navigation.goBack}
        confirmButton={{
          label: isNewCapture ? 'Next' : 'Done',
          isLoading: saveMutation.isPending,
          onPress: () => saveMutation.mutate(history.operations),
        }}
      >
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          isDisabled={!history.canUndo}
          onPress={history.undoStep}
        />
        <IconButton
          icon="arrow-redo-outline"
          label="Redo"
          isDisabled={!history.canRedo}
          onPress={history.redoStep}
        />
      </EditorHeader>
      {sourceMutation.isSuccess && <EditorWorkspace source={sourceMutation.data} controls={history} />}
      {sourceMutation.isPending && (
        <ActivityIndicator
          aria-label="Opening the photo"
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      {sourceMutation.isError && (
        <EmptyState
          icon="image-outline"
          title="This photo can’t be edited here"
          message="Your phone could not open it. You can still post it as it is."
          action={{ label: 'Retry', variant: 'secondary', onPress: sourceMutation.mutate }}
        />
      )}
      <UnsavedChangesGuard hasChanges={history.hasChanges && !isSaved && !isDiscarded} />
      <ConfirmSheet
        {...discardSheet}
        title={`Discard this ${getMediaNoun(item.kind)}?`}
        message="It has not been posted or saved to your library."
        confirmLabel="Discard"
        onConfirm={() => {
          removeItem(item);
          setIsDiscarded(true);
        }}
      />
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
