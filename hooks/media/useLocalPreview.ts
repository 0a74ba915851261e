import type { ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/hooks/session/useServices';
import type { LocalMedia } from '@/stores/uploads/localMedia';

type Preview = ImageProps['source'];

/** The edited or original photo, or a video's first frame. Null if there is no picture to show. */
export function useLocalPreview(media: LocalMedia): Preview {
  const { fileStore, videoPosterReader } = useServices();
  const { fileName } = media.edit ?? media;
  const uri = useMemo(() => fileStore.getFileUri(fileName), [fileStore, fileName]);
  const [poster, setPoster] = useState<{ uri: string; source: Preview } | null>(null);

  useEffect(() => {
    if (uri === null || media.kind !== 'video') return;
    let isCurrent = true;
    // A video that the device cannot decode keeps its icon. The server may still accept it.
    void videoPosterReader
      .readPoster(uri)
      .catch(() => null)
      .then((source) => isCurrent && setPoster({ uri, source }));
    return () => {
      isCurrent = false;
    };
  }, [videoPosterReader, uri, media.kind]);

  if (uri === null || media.kind === 'audio') return null;
  if (media.kind === 'video') return poster?.uri === uri ? poster.source : null;
  return { uri };
}
