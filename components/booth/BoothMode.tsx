import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StripReview } from './StripReview';
import { TemplatePicker } from './TemplatePicker';
import { CameraPreview } from '@/components/capture/CameraPreview';
import { CaptureLayout } from '@/components/capture/CaptureLayout';
import type { CaptureModeProps } from '@/components/capture/captureTypes';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useBoothShots } from '@/hooks/booth/useBoothShots';
import { useCamera } from '@/hooks/capture/useCamera';
import { BOOTH_TEMPLATES, type BoothTemplate } from '@/lib/booth/boothTemplates';
import type { Strip } from '@/lib/booth/createStripDrawing';
import { DRAWING_COLORS } from '@/lib/theme/drawingColors';

const DEFAULT_INTERVAL_SEC = 3;

export function BoothMode(mode: CaptureModeProps): ReactElement {
  const camera = useCamera();
  const [template, setTemplate] = useState<BoothTemplate>(BOOTH_TEMPLATES[0]);
  const [style, setStyle] = useState<Pick<Strip, 'frameColor' | 'caption'>>({
    frameColor: DRAWING_COLORS.White,
    caption: '',
  });
  const { task, shots, fonts, currentIndex, takeShots, clearShots } = useBoothShots(
    camera,
    mode.settings.timerSec || DEFAULT_INTERVAL_SEC,
  );
  const strip = useMemo(() => ({ template, shots, ...style }), [template, shots, style]);

  const frameCount = template.columnCount * template.rowCount;
  const missingIndexes = Array.from(
    { length: frameCount - shots.length },
    (_, offset) => shots.length + offset,
  );
  const isReviewing = missingIndexes.length === 0 && !task.isRunning;

  // The camera stays mounted under the review, so a retake starts at once.
  return (
    <View style={styles.fill}>
      <View aria-hidden={isReviewing} style={styles.fill}>
        <CaptureLayout
          {...mode}
          camera={camera}
          statusText={`Shot ${currentIndex + 1} of ${frameCount}`}
          shutter={{
            label: shots.length === 0 ? 'Start the booth' : 'Take the remaining shots',
            face: 'photo',
            task,
            onPress: () => takeShots(missingIndexes),
          }}
          options={
            <TemplatePicker
              template={template}
              shotCount={shots.length}
              isDisabled={task.isRunning}
              onChange={(nextTemplate) => {
                clearShots();
                setTemplate(nextTemplate);
              }}
            />
          }
        >
          <CameraPreview
            camera={camera}
            settings={mode.settings}
            shape={template.frameSize}
            mode="picture"
            mirror
          />
        </CaptureLayout>
      </View>
      {isReviewing && fonts && (
        <StripReview
          strip={strip}
          fonts={fonts}
          isSaving={mode.isSaving}
          onStyleChange={(change) => setStyle({ ...style, ...change })}
          onRetake={(frameIndex) => void takeShots([frameIndex])}
          onStartOver={clearShots}
          onExport={mode.onCapture}
        />
      )}
      <UnsavedChangesGuard hasChanges={isReviewing && !mode.isSaving} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
