import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import type { Playback } from '@/hooks/viewer/usePlayback';
import { formatDuration, formatRecordingLength } from '@/lib/formatting/durations';
import { SPACING } from '@/lib/theme/metrics';

export function PlaybackControls({ controller, durationSec, isMuted, toggleMuted }: Playback): ReactElement {
  const { status, shouldPlay, positionSec } = useStore(controller.state);
  // The thumb follows the finger, not the player, which seeks later.
  const [scrubbedSec, setScrubbedSec] = useState<number | null>(null);
  const shownSec = scrubbedSec ?? positionSec;
  const length = formatRecordingLength(durationSec);
  const position = shownSec >= durationSec ? length : formatDuration(shownSec);

  if (status === 'failed') {
    return (
      <View style={styles.notice}>
        <Notice
          icon="alert-circle-outline"
          isError
          message="This could not be played. Check your connection."
          action={{ label: 'Retry', onPress: () => void controller.reloadFile({ isRetry: true }) }}
        />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <IconButton
        icon={shouldPlay ? 'pause' : 'play'}
        label={shouldPlay ? 'Pause' : 'Play'}
        onPress={() => controller.setPlaying(!shouldPlay)}
      />
      <Slider
        label="Position"
        value={shownSec}
        valueText={`${position} of ${length}`}
        max={durationSec}
        onChange={(timeSec) => {
          setScrubbedSec(timeSec);
          controller.seekTo(timeSec);
        }}
        onChangeEnd={() => setScrubbedSec(null)}
      />
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >{`${position} / ${length}`}</Text>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={isMuted ? 'Unmute' : 'Mute'}
        size="md"
        onPress={toggleMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  time: { marginLeft: SPACING.sm, fontVariant: ['tabular-nums'] },
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
