// Offsets are measured from the centre of the frame. These functions run on the UI thread.

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
export const DOUBLE_TAP_ZOOM = 2.5;

const DISMISS_DISTANCE = 110;
const FLING_VELOCITY = 900;
const MIN_FLING_DISTANCE = 40;
const PAGE_DISTANCE_RATIO = 0.25;

/** Keeps a zoomed picture's edges from moving inside the frame, along one axis. */
export function clampOffset(
  offset: number,
  contentLength: number,
  frameLength: number,
  zoom: number,
): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength * zoom - frameLength) / 2);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Returns the offset that keeps the point at `focalOffset` still while the zoom changes by `zoomFactor`. */
export function getFocalOffset(offset: number, focalOffset: number, zoomFactor: number): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * zoomFactor;
}

interface DragEnd {
  translation: number;
  /** The part of `translation` that went past the picture's edge. At 1× it is all of it. */
  overscroll: number;
  velocity: number;
}

/** A slow drag pans a zoomed picture. A long fling, or a drag past its edge, closes the viewer. */
export function shouldDismiss({ translation, overscroll, velocity }: DragEnd): boolean {
  'worklet';
  const isFling = Math.abs(velocity) > FLING_VELOCITY && Math.sign(velocity) === Math.sign(translation);
  if (isFling && (Math.abs(overscroll) > MIN_FLING_DISTANCE || Math.abs(translation) > 2 * DISMISS_DISTANCE))
    return true;
  return Math.abs(overscroll) > DISMISS_DISTANCE;
}

/** Returns 1 for the next item, -1 for the previous one and 0 to stay. */
export function getPageStep({ overscroll, velocity }: DragEnd, frameWidth: number): number {
  'worklet';
  const isFling = Math.abs(velocity) > FLING_VELOCITY / 2 && Math.sign(velocity) === Math.sign(overscroll);
  const minDistance = isFling ? MIN_FLING_DISTANCE : frameWidth * PAGE_DISTANCE_RATIO;
  return Math.abs(overscroll) > minDistance ? -Math.sign(overscroll) : 0;
}
