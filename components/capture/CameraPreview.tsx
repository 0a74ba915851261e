import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CaptureSettings } from './captureTypes';
import { EmptyState } from '@/components/ui/EmptyState';
import { FittedFrame } from '@/components/ui/FittedFrame';
import type { CameraHandle } from '@/hooks/capture/useCamera';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { clampToRange } from '@/lib/editor/rects';
import type { Dimensions } from '@/lib/layout/dimensions';
import { RADII } from '@/lib/theme/metrics';

/** expo-camera's zoom runs from 0 to 1. Spreading the fingers to twice their distance adds this much. */
const ZOOM_PER_DOUBLING = 0.15;

interface CameraPreviewProps extends Pick<
  CameraViewProps,
  'mode' | 'ratio' | 'mirror' | 'videoQuality' | 'videoBitrate'
> {
  camera: CameraHandle;
  settings: CaptureSettings;
  /** The shape of what is captured, so the preview hides none of it. */
  shape: Dimensions;
}

export function CameraPreview({
  camera: { setView, status, setStatus },
  settings,
  shape,
  ...cameraProps
}: CameraPreviewProps): ReactElement {
  const styles = useStyles();
  const { facing, isFlashOn } = settings;
  const [zooms, setZooms] = useState({ back: 0, front: 0 });
  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZooms((current) => ({
        ...current,
        [facing]: clampToRange(current[facing] + ZOOM_PER_DOUBLING * Math.log2(scaleChange), 0, 1),
      })),
    );

  if (status === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera didn’t start"
        message="Another app may be using it."
        action={{ label: 'Retry', variant: 'secondary', onPress: () => setStatus('starting') }}
      />
    );
  }
  const isVideo = cameraProps.mode === 'video';
  // A front camera has no lamp, so the screen lights up instead.
  const flash = facing === 'front' ? 'screen' : 'on';
  return (
    <FittedFrame shape={shape}>
      {() => (
        <GestureDetector gesture={pinch}>
          <View testID="camera-preview" collapsable={false} style={styles.preview}>
            <CameraView
              {...cameraProps}
              ref={setView}
              facing={facing}
              zoom={zooms[facing]}
              flash={isFlashOn && !isVideo ? flash : 'off'}
              enableTorch={isFlashOn && isVideo}
              responsiveOrientationWhenOrientationLocked={cameraProps.ratio !== undefined}
              onCameraReady={() => setStatus('ready')}
              onMountError={() => setStatus('failed')}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </GestureDetector>
      )}
    </FittedFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flex: 1, overflow: 'hidden', borderRadius: RADII.sheet, backgroundColor: colors.background },
}));
