import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { getJournalLink } from '@/domain/links/appLinks';
import { copyLink } from '@/hooks/links/copyLink';

export function CopyProfileLinkButton({ handle }: { handle: string }): ReactElement {
  return (
    <IconButton
      icon="link-outline"
      label="Copy link to this journal"
      onPress={() => copyLink(getJournalLink(handle))}
    />
  );
}
