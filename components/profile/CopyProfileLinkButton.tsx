import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { copyLink } from '@/hooks/links/copyLink';
import { getJournalLink } from '@/lib/links/appLinks';

export function CopyProfileLinkButton({ handle }: { handle: string }): ReactElement {
  return (
    <IconButton
      icon="link-outline"
      label="Copy link to this journal"
      onPress={() => copyLink(getJournalLink(handle))}
    />
  );
}
