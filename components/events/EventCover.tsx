import type { ReactNode } from 'react';
import { LocalImage } from '@/components/media/LocalImage';
import { SignedImage } from '@/components/media/SignedImage';
import type { EventSummary } from '@/domain/events/eventViews';
import type { LocalMedia } from '@/stores/uploads/localMedia';

interface EventCoverProps {
  cover: EventSummary['cover'];
  /** Takes precedence while it has not been uploaded. */
  localCover?: LocalMedia | null;
  aspectRatio: number;
}

/** Renders nothing for an event without a cover. */
export function EventCover({ cover, localCover, aspectRatio }: EventCoverProps): ReactNode {
  const style = { width: '100%', aspectRatio } as const;
  if (localCover) return <LocalImage media={localCover} style={style} />;
  return cover && <SignedImage testID="event-cover" {...cover} contentFit="cover" style={style} />;
}
