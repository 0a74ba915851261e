import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashButton, FlipButton, TimerButton } from './CaptureSettingButtons';
import { RoundButton } from './RoundButton';
import { ShutterButton } from './ShutterButton';
import { StatusPill } from './StatusPill';
import type { CaptureModeProps } from './captureTypes';
import { Text } from '@/components/ui/Text';
import { WakeLock } from '@/components/ui/WakeLock';
import { MAX_RECORDING_SEC } from '@/domain/limits';
import type { CameraHandle } from '@/hooks/capture/useCamera';
import type { CaptureTask } from '@/hooks/capture/useCaptureTask';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatDuration } from '@/lib/formatting/durations';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const COUNTDOWN_SIZE = 132;

interface CaptureLayoutProps extends CaptureModeProps {
  /** A mode whose permission is missing has no shutter to press. */
  shutter?: { label: string; face: 'photo' | 'record'; task: CaptureTask; onPress: () => Promise<void> };
  camera?: CameraHandle;
  /** Null unless the mode is recording. */
  elapsedSec?: number | null;
  /** Shown at the top while a task runs. */
  statusText?: string;
  /** Between the picture and the shutter. */
  options?: ReactNode;
  children: ReactNode;
}

/** The frame of every mode. While a task runs, only its Stop button remains. */
export function CaptureLayout({
  shutter,
  camera,
  elapsedSec = null,
  statusText,
  options,
  children,
  ...mode
}: CaptureLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isRunning = false, remainingSec = null } = shutter?.task ?? {};
  const isIdle = !isRunning && !mode.isSaving;
  const stopLabel = elapsedSec === null ? 'Cancel' : 'Stop recording';

  return (
    <View style={styles.layout}>
      {isRunning && <WakeLock />}
      <View style={styles.stage}>
        {children}
        {remainingSec !== null && (
          <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.centered]}>
            <View style={[styles.countdown, styles.centered]}>
              <Text
                testID="countdown"
                aria-live="assertive"
                weight="semibold"
                allowFontScaling={false}
                style={styles.countdownText}
              >
                {remainingSec}
              </Text>
            </View>
          </View>
        )}
        <View pointerEvents="box-none" style={[styles.topBar, !isIdle && styles.centered]}>
          {isIdle && <RoundButton icon="close" label="Close" onPress={navigation.goBack} />}
          {isIdle && shutter && (
            <View style={styles.settings}>
              {camera && <FlashButton {...mode} />}
              <TimerButton {...mode} />
            </View>
          )}
          {elapsedSec !== null && (
            <StatusPill
              isRecording
              text={`${formatDuration(elapsedSec, 2)} / ${formatDuration(MAX_RECORDING_SEC)}`}
            />
          )}
          {isRunning && statusText !== undefined && <StatusPill text={statusText} />}
        </View>
      </View>
      {options}
      <View style={styles.controls}>
        <View style={styles.side}>{isIdle && mode.libraryButton}</View>
        {shutter && (
          <ShutterButton
            label={isRunning ? stopLabel : shutter.label}
            face={isRunning ? 'stop' : shutter.face}
            progress={(elapsedSec ?? 0) / MAX_RECORDING_SEC}
            isDisabled={!isRunning && (mode.isSaving || (camera !== undefined && camera.status !== 'ready'))}
            onPress={isRunning ? shutter.task.stopTask : () => void shutter.onPress()}
          />
        )}
        <View style={styles.side}>{isIdle && camera && <FlipButton {...mode} />}</View>
      </View>
      {/* It keeps its height while hidden, so the picture does not move as a recording starts. */}
      <View
        aria-hidden={!isIdle}
        pointerEvents={isIdle ? 'auto' : 'none'}
        style={[styles.modeBar, !isIdle && styles.hidden]}
      >
        {mode.modeBar}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1 },
  stage: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  topBar: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  settings: { flexDirection: 'row', gap: SPACING.sm },
  countdown: {
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
  countdownText: { fontSize: COUNTDOWN_SIZE / 2, lineHeight: 0.6 * COUNTDOWN_SIZE },
  controls: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
  side: { width: SIZES.touchTarget },
  modeBar: { minHeight: SIZES.header },
  hidden: { opacity: 0 },
}));
