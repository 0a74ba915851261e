import type { MediaView, RenditionView } from '@/domain/media/mediaViews';

/** A denser image than this is not visibly sharper in a list. */
const MAX_LIST_PIXEL_RATIO = 2;

/** Returns the smaller list rendition that is sharp at `tileWidth` points. Only the viewer loads `display`. */
export function selectListRendition(
  { thumbnail, timeline }: MediaView['renditions'],
  tileWidth: number,
  pixelRatio: number,
): RenditionView {
  return thumbnail.width >= tileWidth * Math.min(pixelRatio, MAX_LIST_PIXEL_RATIO) ? thumbnail : timeline;
}
