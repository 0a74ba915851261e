import sharp, { type Sharp } from 'sharp';
import { createWatermark } from './createWatermark';

/** Adds the watermark to every frame of `image`, whose output has exactly the size of `frame`. */
export async function applyWatermark(
  image: Sharp,
  text: string,
  frame: { width: number; height: number },
  isAnimated: boolean,
): Promise<void> {
  const { image: input, left, top, width, height } = await createWatermark(text, frame);
  if (!isAnimated) return void image.composite([{ input, left, top }]);

  // sharp stacks the frames vertically, so a tile of one frame's size lands on each of them.
  const right = frame.width - left - width;
  const bottom = frame.height - top - height;
  const tile = await sharp(input).extend({ left, top, right, bottom, background: 'transparent' }).toBuffer();
  image.composite([{ input: tile, tile: true, gravity: 'northwest' }]);
}
