import {
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { TEXT_FONT_FAMILIES } from './drawingFonts';
import type { Dimensions } from '@/lib/layout/dimensions';

/** Text is laid out at this size and then scaled, so it breaks at the same words at every resolution. */
const LAYOUT_FONT_SIZE = 100;
const OUTLINE_WIDTH = 14;
const LINE_HEIGHT = 1.2;
const UNBOUNDED_WIDTH = 100_000;

/** The first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

interface TextStyle {
  fontSize: number;
  color: string;
  outlineColor?: string;
  fontFamilies?: string[];
  /** Longer lines wrap. */
  maxWidth?: number;
}

export interface TextBlock extends Dimensions {
  /** Draws the text centred on the canvas's origin. */
  draw: (canvas: SkCanvas) => void;
}

function buildParagraph(
  fonts: SkTypefaceFontProvider,
  text: string,
  style: TextStyle,
  outlineColor?: string,
): SkParagraph {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(outlineColor ?? style.color));
  paint.setStyle(outlineColor ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(OUTLINE_WIDTH);
  paint.setStrokeJoin(StrokeJoin.Round);
  const textDirection = RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const fontFamilies = style.fontFamilies ?? TEXT_FONT_FAMILIES;
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center, textDirection }, fonts)
    .pushStyle({ fontFamilies, fontSize: LAYOUT_FONT_SIZE, heightMultiplier: LINE_HEIGHT }, paint)
    .addText(text.normalize('NFC'))
    .build();
  paragraph.layout(style.maxWidth ? (style.maxWidth * LAYOUT_FONT_SIZE) / style.fontSize : UNBOUNDED_WIDTH);
  return paragraph;
}

/** Lays out centred plain text. Nothing in `text` is read as markup. */
export function layOutText(fonts: SkTypefaceFontProvider, text: string, style: TextStyle): TextBlock {
  const scale = style.fontSize / LAYOUT_FONT_SIZE;
  const fill = buildParagraph(fonts, text, style);
  return {
    width: Math.max(fill.getLongestLine(), 0) * scale,
    height: fill.getHeight() * scale,
    draw: (canvas) => {
      const [left, top] = [-fill.getMaxWidth() / 2, -fill.getHeight() / 2];
      canvas.save();
      canvas.scale(scale, scale);
      if (style.outlineColor) buildParagraph(fonts, text, style, style.outlineColor).paint(canvas, left, top);
      fill.paint(canvas, left, top);
      canvas.restore();
    },
  };
}

/** Wraps at `maxWidth`, and reduces the font size until the text is no higher than `maxHeight`. */
export function fitText(
  fonts: SkTypefaceFontProvider,
  text: string,
  style: TextStyle & { maxWidth: number; maxHeight: number },
): TextBlock {
  const block = layOutText(fonts, text, style);
  return block.height <= style.maxHeight
    ? block
    : fitText(fonts, text, { ...style, fontSize: 0.85 * style.fontSize });
}

export function drawTextAt(
  canvas: SkCanvas,
  block: TextBlock,
  centerX: number,
  centerY: number,
  rotationRad = 0,
): void {
  canvas.save();
  canvas.translate(centerX, centerY);
  canvas.rotate((rotationRad * 180) / Math.PI, 0, 0);
  block.draw(canvas);
  canvas.restore();
}
