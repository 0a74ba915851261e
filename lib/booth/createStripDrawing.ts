import { Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { getStripLayout, type BoothTemplate, type StripLayout } from './boothTemplates';
import { drawImagePart, getImageSize, type Drawing } from '@/lib/drawing/drawings';
import { drawTextAt, fitText } from '@/lib/drawing/textBlocks';
import { getCenteredRect } from '@/lib/editor/rects';
import { getContrastingColor } from '@/lib/theme/drawingColors';

const CAPTION_FONT_SIZE = 110;

export interface Strip {
  template: BoothTemplate;
  shots: SkImage[];
  frameColor: string;
  caption: string;
}

/** Each frame holds the centre of its shot, which is what a camera preview of the frame's shape shows. */
export function createStripDrawing(
  { template, shots, frameColor, caption }: Strip,
  fonts: SkTypefaceFontProvider,
): Drawing & StripLayout {
  const text = caption.trim();
  const layout = getStripLayout(template, text !== '');
  return {
    ...layout,
    draw: (canvas) => {
      canvas.drawColor(Skia.Color(frameColor));
      layout.frames.forEach((frame, index) => {
        const shot = shots[index];
        if (shot)
          drawImagePart(canvas, shot, getCenteredRect(getImageSize(shot), frame.width / frame.height), frame);
      });
      const { x, y, width, height } = layout.captionRect;
      const style = {
        fontSize: CAPTION_FONT_SIZE,
        color: getContrastingColor(frameColor),
        maxWidth: width,
        maxHeight: height,
      };
      drawTextAt(canvas, fitText(fonts, text, style), x + width / 2, y + height / 2);
    },
  };
}
