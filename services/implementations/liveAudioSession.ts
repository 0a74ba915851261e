import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** On iOS, WebRTC sets the play-and-record category while it connects, whose default output is the earpiece. */
export function routeAudioToSpeaker(): void {
  if (Platform.OS !== 'ios') return;
  // `allowsRecording` keeps that category. Headphones still take precedence over the speaker.
  void setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });
}

/** expo-video keeps the session's options when it sets the playback category, which refuses those of a call. */
export function resetAudioSession(): void {
  if (Platform.OS === 'ios') void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}
