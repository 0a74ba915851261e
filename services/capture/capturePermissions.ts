import { Camera } from 'expo-camera';

export type CapturePermission = 'camera' | 'microphone';

/** Shows the system's question if it has not been answered. With `shouldAsk` false, only reads the answer. */
export async function isPermissionGranted(
  permission: CapturePermission,
  shouldAsk: boolean,
): Promise<boolean> {
  const [readPermission, requestPermission] =
    permission === 'camera'
      ? [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync]
      : [Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync];
  return (await readPermission()).granted || (shouldAsk && (await requestPermission()).granted);
}
