import { useState, type ReactElement } from 'react';
import { MessageShareStep } from './MessageShareStep';
import { AlbumShareList, CircleShareList } from './ShareDestinationLists';
import { Notice } from '@/components/ui/Notice';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { getMediaLink } from '@/domain/links/appLinks';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { copyLink } from '@/hooks/links/copyLink';

const STEP_TITLES = {
  menu: 'Share',
  message: 'Send in a message',
  circle: 'Share to a circle',
  album: 'Add to an album',
};

interface ShareSheetProps extends MediaWithOwner {
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ isOpen, onClose, media, owner }: ShareSheetProps): ReactElement {
  const [step, setStep] = useState<keyof typeof STEP_TITLES>('menu');
  const isOwner = media.ownerDetails !== null;

  function copyMediaLink(): void {
    copyLink(getMediaLink(media.id));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setStep('menu')}
      title={STEP_TITLES[step]}
      isTall={step !== 'menu'}
    >
      {step !== 'message' && media.privacy !== 'public' && (
        <Notice
          icon="lock-closed-outline"
          message={`Sharing shows this to no one new. Only people ${isOwner ? 'you' : owner.displayName} posted it for can open it.`}
        />
      )}
      {step === 'menu' && (
        <OptionGroup>
          <OptionRow
            icon="chatbubble-outline"
            label={STEP_TITLES.message}
            onPress={() => setStep('message')}
          />
          <OptionRow icon="ellipse-outline" label={STEP_TITLES.circle} onPress={() => setStep('circle')} />
          <OptionRow
            icon="albums-outline"
            label={STEP_TITLES.album}
            description="As a link to this post"
            onPress={() => setStep('album')}
          />
          <OptionRow
            icon="link-outline"
            label="Copy link"
            description="For Dayroll members"
            accessory={null}
            onPress={copyMediaLink}
          />
        </OptionGroup>
      )}
      {step === 'message' && <MessageShareStep media={media} owner={owner} onDone={onClose} />}
      {step === 'circle' && <CircleShareList mediaId={media.id} onDone={onClose} />}
      {step === 'album' && <AlbumShareList mediaId={media.id} onDone={onClose} />}
    </Sheet>
  );
}
