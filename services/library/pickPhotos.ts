import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import type { MediaKind } from '@/domain/media/mediaSchemas';

/** A file in the purgeable cache. `width` and `height` are 0 if the device cannot read them. */
export interface PickedFile {
  uri: string;
  kind: MediaKind;
  name: string;
  width: number;
  height: number;
  /** What a recorder measured. The file's header takes precedence. */
  durationSec?: number;
}

interface PickOptions {
  isMultiple: boolean;
  shouldIncludeVideos?: boolean;
}

/** Opens the system picker, which needs no permission. Returns the files in selection order. */
export async function pickPhotos({ isMultiple, shouldIncludeVideos }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: shouldIncludeVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: isMultiple,
    selectionLimit: isMultiple ? 0 : 1,
    orderedSelection: true,
    // With any other value for these five, the picker re-encodes the file or skips iCloud originals.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, type, fileName, width, height }) => ({
    uri,
    kind: type === 'video' ? 'video' : 'photo',
    name: fileName ?? '',
    width,
    height,
  }));
}

export function pickLibraryMedia(): Promise<PickedFile[]> {
  return pickPhotos({ isMultiple: true, shouldIncludeVideos: true });
}
