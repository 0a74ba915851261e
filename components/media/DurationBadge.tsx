import type { ReactElement } from 'react';
import { MediaBadge } from './MediaBadge';
import { isRecordingKind, type MediaKind } from '@/domain/media/mediaSchemas';
import { formatRecordingLength } from '@/lib/formatting/durations';

export function DurationBadge({
  kind,
  durationSec,
}: {
  kind: MediaKind;
  durationSec: number | null;
}): ReactElement | null {
  if (!isRecordingKind(kind)) return null;
  return (
    <MediaBadge
      icon={kind === 'video' ? 'play' : 'mic'}
      label={durationSec === null ? undefined : formatRecordingLength(durationSec)}
    />
  );
}
