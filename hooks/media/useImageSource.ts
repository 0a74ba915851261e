import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import type { SignedFile } from '@/domain/media/mediaViews';
import { useSession } from '@/hooks/session/useSession';

interface RenewableSource {
  source: ImageSource;
  onError: () => void;
}

/** The image is cached by its key. If it fails to load, its URL may have expired and is renewed once. */
export function useImageSource({ key, url }: SignedFile): RenewableSource {
  const { mediaStore } = useSession();
  const [renewal, setRenewal] = useState<{ failedUrl: string; url: string } | null>(null);
  const renewedUrl = renewal?.failedUrl === url ? renewal.url : null;

  return {
    source: { uri: renewedUrl ?? url, cacheKey: key },
    onError: () => {
      if (renewedUrl) return;
      // If renewal is refused or offline, the placeholder stays until the list is refetched.
      void mediaStore
        .getUrl(key)
        .catch(() => url)
        .then((newUrl) => setRenewal({ failedUrl: url, url: newUrl }));
    },
  };
}
