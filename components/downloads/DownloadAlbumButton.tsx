import type { ReactElement } from 'react';
import { DownloadSheet } from './DownloadSheet';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { AlbumView } from '@/domain/albums/albumViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { useDownload } from '@/hooks/downloads/useDownload';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function DownloadAlbumButton({
  album,
  viewAs,
}: {
  album: AlbumView;
  viewAs?: PreviewViewer;
}): ReactElement {
  const confirmation = useDisclosure();
  const download = useDownload();
  return (
    <>
      <IconButton icon="download-outline" label="Save all" onPress={confirmation.onOpen} />
      <ConfirmSheet
        {...confirmation}
        title="Save this album?"
        message="Its photos and videos are added to your library, and any audio to a folder that you choose. Keep Dayroll open until they are saved."
        confirmLabel="Save to library"
        confirmVariant="primary"
        onConfirm={() => download.startDownload({ ownerId: album.ownerId, albumId: album.id, viewAs })}
      />
      <DownloadSheet download={download} />
    </>
  );
}
