import { useEffect, useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { ModeBar } from '@/components/capture/ModeBar';
import { PermissionGate } from '@/components/capture/PermissionGate';
import { RoundButton } from '@/components/capture/RoundButton';
import { CAPTURE_MODES } from '@/components/capture/captureModes';
import type { CaptureSettings } from '@/components/capture/captureTypes';
import { Button } from '@/components/ui/Button';
import { MediaScreenFrame } from '@/components/ui/MediaScreenFrame';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import { useSaveCaptureMutation } from '@/hooks/capture/useSaveCaptureMutation';
import { useAddDraftFilesMutation, useDraftItems } from '@/hooks/compose/useDraft';
import { formatMediaCount } from '@/lib/media/mediaKindLabels';
import { showErrorToast } from '@/stores/toastStore';

const INITIAL_SETTINGS: CaptureSettings = { facing: 'back', isFlashOn: false, timerSec: 0 };

/** Each way out replaces this screen, which releases the camera. */
export function CaptureScreen({ navigation }: MemberScreenProps<'Capture'>): ReactElement {
  const [mode, setMode] = useState(CAPTURE_MODES[0]);
  const [settings, setSettings] = useState(INITIAL_SETTINGS);
  const draftItems = useDraftItems();
  const libraryMutation = useAddDraftFilesMutation(mode.pickFiles);
  const saveMutation = useSaveCaptureMutation();
  const openCompose = (): void => navigation.popTo('Compose');

  // Leaving follows the render that lifts the booth's guard. Compose says why a file was refused.
  const { isSuccess: isSaved, data: item } = saveMutation;
  useEffect(() => {
    if (item && !isRecordingKind(item.kind)) navigation.replace('Editor', { item, isNewCapture: true });
    else if (isSaved) navigation.popTo('Compose');
  }, [isSaved, item, navigation]);

  function pickFromLibrary(): void {
    libraryMutation.mutate(undefined, {
      onSuccess: (fileCount) => fileCount > 0 && openCompose(),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <MediaScreenFrame>
      <PermissionGate
        key={mode.label}
        mode={mode}
        settings={settings}
        onSettingsChange={(change) => setSettings({ ...settings, ...change })}
        onCapture={saveMutation.mutate}
        isSaving={saveMutation.isPending || isSaved}
        libraryButton={
          <RoundButton
            icon={mode.pickFiles ? 'folder-open-outline' : 'images-outline'}
            label={mode.pickFiles ? 'Choose from files' : 'Choose from library'}
            isLoading={libraryMutation.isPending}
            onPress={pickFromLibrary}
          />
        }
        modeBar={
          <>
            <ModeBar mode={mode} onChange={setMode} />
            {draftItems.length > 0 && (
              <Button
                label={`Continue your draft · ${formatMediaCount(draftItems)}`}
                variant="link"
                onPress={openCompose}
              />
            )}
          </>
        }
      />
    </MediaScreenFrame>
  );
}
