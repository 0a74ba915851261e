import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import type { MediaView } from '@/domain/media/mediaViews';
import { useSession } from '@/hooks/session/useSession';
import { PlaybackController } from '@/stores/playback/PlaybackController';

export interface Playback {
  controller: PlaybackController;
  durationSec: number;
  isMuted: boolean;
  toggleMuted: () => void;
}

/** Plays `media` if it is a recording. Muting lasts from one item to the next. */
export function usePlayback(media: MediaView): Playback | null {
  const { mediaStore } = useSession();
  const isFocused = useIsFocused();
  const [isMuted, setIsMuted] = useState(false);

  // A refetch signs a new URL for the same key, which must not restart the player.
  const isPlayable = isRecordingKind(media.kind) && !media.ownerDetails?.isWithheld;
  const latestFile = isPlayable ? media.renditions.display : null;
  const [file, setFile] = useState(latestFile);
  if (file?.key !== latestFile?.key) setFile(latestFile);

  const player = useVideoPlayer(file?.url ?? null);
  const controller = useMemo(
    () => file && new PlaybackController(player, file, mediaStore),
    [player, file, mediaStore],
  );
  useEffect(() => controller?.setMuted(isMuted), [controller, isMuted]);
  useEffect(() => controller?.attach(), [controller]);
  useEffect(() => {
    if (!isFocused) controller?.setPlaying(false);
  }, [controller, isFocused]);

  return (
    controller && {
      controller,
      durationSec: media.durationSec ?? 0,
      isMuted,
      toggleMuted: () => setIsMuted(!isMuted),
    }
  );
}
