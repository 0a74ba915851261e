import * as fc from 'fast-check';
import { createJustifiedRows } from '@/lib/layout/justifiedRows';

const ROW_WIDTH = 390;
const photoLists = fc.array(
  fc.record({ width: fc.integer({ min: 1500, max: 6000 }), height: fc.integer({ min: 1000, max: 5000 }) }),
  { maxLength: 40 },
);

function checkRows(checkLayout) {
  fc.assert(
    fc.property(photoLists, (photos) => checkLayout(createJustifiedRows(photos, ROW_WIDTH), photos)),
    { seed: 1 },
  );
}

test('keeps every item, in order', () => {
  checkRows((rows, photos) =>
    expect(rows.flatMap((row) => row.tiles.map((tile) => tile.item))).toEqual(photos),
  );
});

test('gives every tile its item’s aspect ratio', () => {
  checkRows((rows) => {
    for (const { height, tiles } of rows)
      tiles.forEach(({ item, width }) => expect(width / height).toBeCloseTo(item.width / item.height));
  });
});

test('fills the width with every row but the last', () => {
  checkRows((rows) => {
    for (const { tiles } of rows.slice(0, -1))
      expect(tiles.reduce((sum, tile) => sum + tile.width + 2, -2)).toBeCloseTo(ROW_WIDTH);
  });
});

test('adds a last portrait photo to the previous row, where it leaves no gap', () => {
  const [landscape, portrait] = [
    { width: 3, height: 2 },
    { width: 2, height: 3 },
  ];

  expect(
    createJustifiedRows([landscape, landscape, portrait], ROW_WIDTH).map((row) => row.tiles.length),
  ).toEqual([3]);
});
