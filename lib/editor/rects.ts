import type { Dimensions } from '@/lib/layout/dimensions';

export interface Point {
  x: number;
  y: number;
}
export type Rect = Point & Dimensions;

/** A corner of the unit square. */
export interface Corner {
  x: 0 | 1;
  y: 0 | 1;
}

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };
const MIN_EDGE = 0.04;

export function clampToRange(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createRectFromCorners(first: Point, second: Point): Rect {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

export function scaleRect({ x, y, width, height }: Rect, size: Dimensions): Rect {
  return { x: x * size.width, y: y * size.height, width: width * size.width, height: height * size.height };
}

/** Returns the largest centred rectangle of `aspectRatio`, in fractions of `size`. */
export function getCenteredRect(size: Dimensions, aspectRatio: number): Rect {
  const relativeRatio = aspectRatio / (size.width / size.height);
  const width = Math.min(relativeRatio, 1);
  const height = Math.min(1 / relativeRatio, 1);
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Keeps the result inside the unit square. */
export function moveRect(rect: Rect, delta: Point): Rect {
  return {
    ...rect,
    x: clampToRange(rect.x + delta.x, 0, 1 - rect.width),
    y: clampToRange(rect.y + delta.y, 0, 1 - rect.height),
  };
}

/** Drags one corner while the opposite one stays, inside the unit square. */
export function resizeRect(rect: Rect, corner: Corner, delta: Point, isAspectLocked: boolean): Rect {
  const anchor = { x: rect.x + (1 - corner.x) * rect.width, y: rect.y + (1 - corner.y) * rect.height };
  const direction = { x: 2 * corner.x - 1, y: 2 * corner.y - 1 };
  const maxWidth = corner.x ? 1 - anchor.x : anchor.x;
  const maxHeight = corner.y ? 1 - anchor.y : anchor.y;
  let width = clampToRange(rect.width + direction.x * delta.x, MIN_EDGE, maxWidth);
  let height = clampToRange(rect.height + direction.y * delta.y, MIN_EDGE, maxHeight);
  if (isAspectLocked) {
    const meanScale = (width / rect.width + height / rect.height) / 2;
    const scale = Math.min(meanScale, maxWidth / rect.width, maxHeight / rect.height);
    width = rect.width * scale;
    height = rect.height * scale;
  }
  return createRectFromCorners(anchor, {
    x: anchor.x + direction.x * width,
    y: anchor.y + direction.y * height,
  });
}
