import { createRectFromCorners, UNIT_RECT, type Point, type Rect } from './rects';
import { findOperation, type EditOperation } from '@/domain/editor/editOperations';
import type { Dimensions } from '@/lib/layout/dimensions';

/** How the source photo maps to the output: cropped, then turned clockwise, then scaled. */
export interface EditGeometry {
  crop: Rect;
  quarterTurnCount: number;
  /** Output pixels for each source pixel. */
  scale: number;
  outputSize: Dimensions;
}

export function getEditGeometry(sourceSize: Dimensions, operations: EditOperation[]): EditGeometry {
  const crop = findOperation(operations, 'crop')?.rect ?? UNIT_RECT;
  const quarterTurnCount = findOperation(operations, 'rotate')?.quarterTurnCount ?? 0;
  const maxEdge = findOperation(operations, 'resize')?.maxEdge ?? Infinity;
  const [cropWidth, cropHeight] = [crop.width * sourceSize.width, crop.height * sourceSize.height];
  const scale = Math.min(1, maxEdge / Math.max(cropWidth, cropHeight));
  const width = Math.max(1, Math.round(cropWidth * scale));
  const height = Math.max(1, Math.round(cropHeight * scale));
  const outputSize = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  return { crop, quarterTurnCount, scale, outputSize };
}

function turnPoint(point: Point, quarterTurnCount: number): Point {
  return quarterTurnCount === 0 ? point : turnPoint({ x: 1 - point.y, y: point.x }, quarterTurnCount - 1);
}

/** Converts fractions of the source to fractions of the output. */
export function toOutputPoint({ crop, quarterTurnCount }: EditGeometry, { x, y }: Point): Point {
  return turnPoint({ x: (x - crop.x) / crop.width, y: (y - crop.y) / crop.height }, quarterTurnCount);
}

export function toSourcePoint({ crop, quarterTurnCount }: EditGeometry, point: Point): Point {
  const { x, y } = turnPoint(point, (4 - quarterTurnCount) % 4);
  return { x: crop.x + x * crop.width, y: crop.y + y * crop.height };
}

function convertRect({ x, y, width, height }: Rect, convertPoint: (point: Point) => Point): Rect {
  return createRectFromCorners(convertPoint({ x, y }), convertPoint({ x: x + width, y: y + height }));
}

export function toOutputRect(geometry: EditGeometry, rect: Rect): Rect {
  return convertRect(rect, (point) => toOutputPoint(geometry, point));
}

export function toSourceRect(geometry: EditGeometry, rect: Rect): Rect {
  return convertRect(rect, (point) => toSourcePoint(geometry, point));
}

export function getTurnAngleRad({ quarterTurnCount }: EditGeometry): number {
  return (quarterTurnCount * Math.PI) / 2;
}
