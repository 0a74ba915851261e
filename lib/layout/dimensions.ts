export interface Dimensions {
  width: number;
  height: number;
}

/** Returns the largest size with the aspect ratio of `content` that fits in `frame`. */
export function fitInside(content: Dimensions, frame: Dimensions): Dimensions {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
