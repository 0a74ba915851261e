import type { Rect } from '@/lib/editor/rects';
import type { Dimensions } from '@/lib/layout/dimensions';

export interface BoothTemplate {
  label: string;
  columnCount: number;
  rowCount: number;
  /** In pixels of the strip. The camera's preview has the same shape. */
  frameSize: Dimensions;
}

export const BOOTH_TEMPLATES = [
  { label: 'Classic', columnCount: 1, rowCount: 4, frameSize: { width: 1200, height: 900 } },
  { label: 'Grid', columnCount: 2, rowCount: 2, frameSize: { width: 1200, height: 1200 } },
  { label: 'Trio', columnCount: 3, rowCount: 1, frameSize: { width: 1080, height: 1440 } },
  { label: 'Duo', columnCount: 1, rowCount: 2, frameSize: { width: 1440, height: 1080 } },
] as const satisfies BoothTemplate[];

const BORDER_WIDTH = 60;
const CAPTION_HEIGHT = 240;

export interface StripLayout extends Dimensions {
  /** In the order of the shots. */
  frames: Rect[];
  captionRect: Rect;
}

export function getStripLayout(
  { columnCount, rowCount, frameSize }: BoothTemplate,
  hasCaption: boolean,
): StripLayout {
  const getOffset = (index: number, edge: number): number => BORDER_WIDTH + index * (edge + BORDER_WIDTH);
  const width = getOffset(columnCount, frameSize.width);
  const framesHeight = getOffset(rowCount, frameSize.height);
  return {
    width,
    height: framesHeight + (hasCaption ? CAPTION_HEIGHT : 0),
    frames: Array.from({ length: columnCount * rowCount }, (_, index) => ({
      x: getOffset(index % columnCount, frameSize.width),
      y: getOffset(Math.floor(index / columnCount), frameSize.height),
      ...frameSize,
    })),
    captionRect: {
      x: BORDER_WIDTH,
      y: framesHeight - BORDER_WIDTH / 2,
      width: width - 2 * BORDER_WIDTH,
      height: CAPTION_HEIGHT,
    },
  };
}
