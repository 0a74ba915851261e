import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraPreview } from './CameraPreview';
import { CaptureLayout } from './CaptureLayout';
import type { CaptureModeProps } from './captureTypes';
import { useCamera } from '@/hooks/capture/useCamera';
import { useCaptureTask } from '@/hooks/capture/useCaptureTask';
import { SIZES, SPACING } from '@/lib/theme/metrics';

const PHOTO_SHAPE = { width: 3, height: 4 };

export function PhotoMode(mode: CaptureModeProps): ReactElement {
  const camera = useCamera();
  const task = useCaptureTask();

  async function capturePhoto(): Promise<void> {
    const photo = await task.runTask(async ({ countDown }) =>
      (await countDown(mode.settings.timerSec)) ? camera.takePhoto() : null,
    );
    if (photo)
      mode.onCapture({ uri: photo.uri, kind: 'photo', name: '', width: photo.width, height: photo.height });
  }

  return (
    <CaptureLayout
      {...mode}
      camera={camera}
      shutter={{ label: 'Take photo', face: 'photo', task, onPress: capturePhoto }}
    >
      <View style={styles.preview}>
        <CameraPreview
          camera={camera}
          settings={mode.settings}
          shape={PHOTO_SHAPE}
          mode="picture"
          ratio="4:3"
        />
      </View>
    </CaptureLayout>
  );
}

// The picture starts below the top row of buttons.
const styles = StyleSheet.create({ preview: { flex: 1, paddingTop: SIZES.touchTarget + 2 * SPACING.md } });
