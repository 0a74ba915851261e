import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Waveform } from '@/components/media/Waveform';
import type { MediaView } from '@/domain/media/mediaViews';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import type { Playback } from '@/hooks/viewer/usePlayback';
import { SPACING } from '@/lib/theme/metrics';

const WAVEFORM_HEIGHT = 130;

function AudioProgress({ peaks, playback }: { peaks: number[]; playback: Playback }): ReactElement {
  const positionSec = useStore(playback.controller.state, (state) => state.positionSec);
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().audio]}>
      <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} progress={positionSec / playback.durationSec} />
    </View>
  );
}

/** Covers a recording's poster with its frames or its waveform. */
export function PlaybackSurface({ media, playback }: { media: MediaView; playback: Playback }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLoading = useStore(playback.controller.state, (state) => state.status === 'loading');
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <VideoView
        key={media.renditions.display.key}
        player={playback.controller.player}
        nativeControls={false}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface does not follow the viewer's transforms.
        surfaceType="textureView"
        style={styles.video}
      />
      {media.kind === 'audio' && <AudioProgress peaks={media.waveformPeaks} playback={playback} />}
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.textOnMedia}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  video: { width: '100%', height: '100%' },
  audio: { justifyContent: 'center', padding: SPACING.xxl, backgroundColor: colors.surface },
}));
