import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickPhotos';

/** The photo library holds no audio, so this opens the system's file picker. */
export async function pickAudioFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['audio/mp4', 'audio/x-m4a', 'audio/m4a'],
    multiple: true,
    copyToCacheDirectory: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, kind: 'audio', name, width: 0, height: 0 }));
}
