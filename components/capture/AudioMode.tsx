import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CaptureLayout } from './CaptureLayout';
import type { CaptureModeProps } from './captureTypes';
import { Waveform } from '@/components/media/Waveform';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_RECORDING_SEC } from '@/domain/limits';
import { useClipRecording } from '@/hooks/capture/useClipRecording';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';
import { recordAudio } from '@/services/capture/recordAudio';

const RECORDER_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const SILENT_LEVELS = Array.from({ length: 48 }, () => 0);
const METER_HEIGHT = 140;

export function AudioMode(mode: CaptureModeProps): ReactElement {
  const styles = useStyles();
  const recorder = useAudioRecorder(RECORDER_OPTIONS);
  const [levels, setLevels] = useState(SILENT_LEVELS);
  const { task, elapsedSec, startRecording } = useClipRecording({
    file: { kind: 'audio', width: 0, height: 0 },
    timerSec: mode.settings.timerSec,
    runRecorder: (options) =>
      recordAudio(recorder, options, (level) =>
        setLevels((current) => [...current.slice(1), Math.min(level, 1)]),
      ),
    onCapture: mode.onCapture,
  });
  const isRecording = elapsedSec !== null;
  return (
    <CaptureLayout
      {...mode}
      elapsedSec={elapsedSec}
      shutter={{ label: 'Record audio', face: 'record', task, onPress: startRecording }}
    >
      <View style={styles.panel}>
        <Icon name="mic" size="xl" color={isRecording ? 'accent' : 'textSecondary'} />
        <View
          accessible
          role="progressbar"
          aria-label="Sound level"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
          style={styles.meter}
        >
          <Waveform
            peaks={isRecording ? levels : SILENT_LEVELS}
            height={METER_HEIGHT}
            progress={isRecording ? 1 : 0}
          />
        </View>
        <Text variant="footnote" color="textSecondary" isCentered>
          {isRecording
            ? 'You can put your phone down.'
            : `Record up to ${MAX_RECORDING_SEC / 60} minutes, hands-free.`}
        </Text>
      </View>
    </CaptureLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  meter: { alignSelf: 'stretch' },
}));
