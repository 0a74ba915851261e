import type { Dimensions } from './dimensions';
import { SIZES } from '@/lib/theme/metrics';

export interface JustifiedRow<Item> {
  height: number;
  tiles: { item: Item; width: number }[];
}

/** Beyond these, a tile would be too thin to tap. The picture is then fitted inside the tile, never cropped. */
const MIN_TILE_ASPECT_RATIO = 0.3;
const MAX_TILE_ASPECT_RATIO = 6;

/** The sum of aspect ratios that a full row aims for: two landscape or four portrait pictures. */
const TARGET_ROW_ASPECT_RATIO = 2.7;
const MAX_LAST_ROW_HEIGHT_RATIO = 0.8;
const MAX_POST_ROW_HEIGHT_RATIO = 4 / 3;

export function getTileAspectRatio({ width, height }: Dimensions): number {
  if (width <= 0 || height <= 0) return 1;
  return Math.min(Math.max(width / height, MIN_TILE_ASPECT_RATIO), MAX_TILE_ASPECT_RATIO);
}

function sumAspectRatios(items: Dimensions[]): number {
  return items.reduce((sum, item) => sum + getTileAspectRatio(item), 0);
}

/** Fills `rowWidth` at the items' true aspect ratios, unless that would be higher than `maxHeight`. */
export function createRow<Item extends Dimensions>(
  items: Item[],
  rowWidth: number,
  maxHeight = Infinity,
): JustifiedRow<Item> {
  const height = Math.min(
    (rowWidth - SIZES.mediaGap * (items.length - 1)) / sumAspectRatios(items),
    maxHeight,
  );
  return { height, tiles: items.map((item) => ({ item, width: height * getTileAspectRatio(item) })) };
}

/** Breaks items into rows in one pass. Appending items changes only the last two rows. */
export function createJustifiedRows<Item extends Dimensions>(
  items: Item[],
  rowWidth: number,
): JustifiedRow<Item>[] {
  const rows: JustifiedRow<Item>[] = [];
  let rowItems: Item[] = [];
  for (const item of items) {
    const isCloserWithoutItem =
      sumAspectRatios(rowItems) + getTileAspectRatio(item) / 2 > TARGET_ROW_ASPECT_RATIO;
    if (rowItems.length > 0 && isCloserWithoutItem) {
      rows.push(createRow(rowItems, rowWidth));
      rowItems = [];
    }
    rowItems.push(item);
  }
  if (rowItems.length === 0) return rows;

  // A last row that is too narrow to fill the width joins the row before it.
  const isTooNarrow = sumAspectRatios(rowItems) < 1 / MAX_LAST_ROW_HEIGHT_RATIO;
  const previousItems = (isTooNarrow && rows.pop()?.tiles.map((tile) => tile.item)) || [];
  return [
    ...rows,
    createRow([...previousItems, ...rowItems], rowWidth, rowWidth * MAX_LAST_ROW_HEIGHT_RATIO),
  ];
}

/** Lays out the up to three previews of a timeline card, larger than a journal would. */
export function createPostRows<Item extends Dimensions>(
  items: Item[],
  rowWidth: number,
): JustifiedRow<Item>[] {
  const isOneRow = items.length <= 2 || sumAspectRatios(items) <= TARGET_ROW_ASPECT_RATIO;
  const hasLandscapeLead = sumAspectRatios(items.slice(0, 1)) >= 1;
  const splitIndex = hasLandscapeLead ? 1 : 2;
  const groups = isOneRow ? [items] : [items.slice(0, splitIndex), items.slice(splitIndex)];
  return groups.map((group) => createRow(group, rowWidth, rowWidth * MAX_POST_ROW_HEIGHT_RATIO));
}
