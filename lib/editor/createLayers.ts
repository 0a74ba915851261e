import { getTurnAngleRad, toSourcePoint, toSourceRect, type EditGeometry } from './editGeometry';
import { clampToRange } from './rects';
import type { OperationOfType } from '@/domain/editor/editOperations';
import { DRAWING_COLORS } from '@/lib/theme/drawingColors';

export const MIN_TEXT_SIZE = 0.01;
export const MAX_TEXT_SIZE = 0.4;

/** Upright in the middle of the output, however the photo is cropped and turned. */
export function createTextLayer(id: string, geometry: EditGeometry): OperationOfType<'text'> {
  const fontSize = 0.09 * Math.min(geometry.crop.width, geometry.crop.height);
  return {
    type: 'text',
    id,
    text: '',
    color: DRAWING_COLORS.White,
    center: toSourcePoint(geometry, { x: 0.5, y: 0.5 }),
    fontSize: clampToRange(fontSize, MIN_TEXT_SIZE, MAX_TEXT_SIZE),
    rotationRad: -getTurnAngleRad(geometry),
  };
}

export function createBoxLayer(id: string, geometry: EditGeometry): OperationOfType<'box'> {
  const rect = toSourceRect(geometry, { x: 0.35, y: 0.35, width: 0.3, height: 0.3 });
  return { type: 'box', id, color: DRAWING_COLORS.Black, rect };
}
