import type { ReactElement } from 'react';
import { DownloadSheet } from './DownloadSheet';
import { SelectionBar } from '@/components/mediaEdits/SelectionBar';
import { useDownload } from '@/hooks/downloads/useDownload';
import type { MediaSelection } from '@/hooks/mediaEdits/useMediaSelection';

/** Saves a visitor's selection of an album's items. */
export function DownloadSelectionBar({ selection }: { selection: MediaSelection }): ReactElement {
  const download = useDownload();
  const saveItems = (): void => download.startDownload({ items: selection.items });
  return (
    <SelectionBar
      selection={selection}
      actions={[
        { label: 'Save to library', icon: 'download-outline', variant: 'primary', onPress: saveItems },
      ]}
    >
      <DownloadSheet download={download} onClosed={selection.endSelection} />
    </SelectionBar>
  );
}
