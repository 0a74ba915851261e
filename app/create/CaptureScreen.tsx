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
import { useKeepCaptureMutation } from '@/hooks/capture/useKeepCaptureMutation';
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
  const keepMutation = useKeepCaptureMutation();
  const openCompose = (): void => navigation.popTo('Compose');

  // Leaving follows the render that lifts the booth's guard. Compose says why a file was refused.
  const { isSuccess: isKept, data: item } = keepMutation;
  useEffect(() => {
    if (item && !isRecordingKind(item.kind)) navigation.replace('Editor', { item, isNewCapture: true });
    else if (isKept) navigation.popTo('Compose');
  }, [isKept, item, navigation]);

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
        onCapture={keepMutation.mutate}
        isSaving={keepMutation.isPending || isKept}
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
