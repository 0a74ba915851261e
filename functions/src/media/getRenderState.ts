import type { MediaFields, MediaOutput } from './mediaDocuments';
import type { RenderState } from '@/domain/media/mediaViews';

/** Tells whether the renditions show the item's current watermark and edit. */
export function getRenderState(media: MediaFields, output: MediaOutput): RenderState {
  if (media.rerenderRequestedAt) return 'updating';
  const isCurrent =
    !output.isWithheld &&
    output.watermarkText === media.watermarkText &&
    (output.editedKey === null) === (media.editedByteCount === null);
  return isCurrent ? 'current' : 'failed';
}
