import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { MediaKind } from '@/domain/media/mediaSchemas';

/** A file in the purgeable cache. `width` and `height` are 0 if the device cannot read them. */
export interface PickedFile {
  uri: string;
  kind: MediaKind;
  name: string;
  width: number;
  height: number;
}

/** Opens the system picker, which needs no permission. Returns the files in selection order. */
export async function pickPhotos({ isMultiple }: { isMultiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: isMultiple,
    selectionLimit: isMultiple ? 0 : 1,
    orderedSelection: true,
    // With any other value for these four, the picker re-encodes the file or skips iCloud originals.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, width, height }) => ({
    uri,
    kind: 'photo',
    name: fileName ?? '',
    width,
    height,
  }));
}
