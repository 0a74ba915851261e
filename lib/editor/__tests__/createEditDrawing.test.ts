/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { createBandedImage, exportPixels, loadFonts } from '@/__tests__/support/skia';
import { FILTER_NAMES } from '@/domain/editor/editOperations';
import { createEditDrawing } from '@/lib/editor/createEditDrawing';

const [RED, GREEN, BLUE, BLACK, WHITE] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [0, 0, 0],
  [255, 255, 255],
];
const NEUTRAL_ADJUSTMENT = { type: 'adjust', exposure: 0, contrast: 0, saturation: 0, warmth: 0 };
const TEXT = {
  type: 'text',
  id: 'text',
  text: 'HHHH',
  color: '#ff0000',
  center: { x: 0.5, y: 0.5 },
  fontSize: 0.2,
  rotationRad: 0,
};
const fonts = loadFonts();

function renderEdits(colors, operations, size = { width: 400, height: 200 }) {
  return exportPixels(createEditDrawing({ image: createBandedImage(colors), size, fonts }, operations));
}

function readFilterColors(operations) {
  const picture = renderEdits(['#e0b090', '#4080c0', '#508040', '#303030'], operations, {
    width: 8,
    height: 4,
  });
  return [0.15, 0.4, 0.65, 0.9].flatMap((x) => picture.readColor(x, 0.5));
}

function findTextBounds(change) {
  return renderEdits(['black'], [{ ...TEXT, ...change }]).findBounds(RED);
}

test('draws the photo unchanged without operations', () => {
  expect(renderEdits(['#e0b090'], []).readColor(0.5, 0.5)).toEqual([224, 176, 144]);
});

test('has at least ten filters that differ visibly from each other and from the original', () => {
  const results = [[], ...FILTER_NAMES.map((name) => [{ type: 'filter', name, strength: 1 }])].map(
    readFilterColors,
  );
  const meanDifferences = results.flatMap((first, index) =>
    results
      .slice(index + 1)
      .map(
        (second) =>
          first.reduce((sum, value, channel) => sum + Math.abs(value - second[channel]), 0) / first.length,
      ),
  );

  expect(results.length).toBeGreaterThan(10);
  expect(Math.min(...meanDifferences)).toBeGreaterThan(10);
});

test.each([
  [1, [63, 63, 63]],
  [0.5, [160, 32, 32]],
  [0, [255, 0, 0]],
])('mixes the silver filter in at strength %d', (strength, expected) => {
  const color = renderEdits(['red'], [{ type: 'filter', name: 'silver', strength }]).readColor(0.5, 0.5);

  expect(Math.max(...color.map((value, channel) => Math.abs(value - expected[channel])))).toBeLessThan(8);
});

test.each([
  ['exposure', 0.5, [137, 110, 82]],
  ['contrast', 1, [86, 56, 26]],
  ['saturation', -1, [83, 83, 83]],
  ['warmth', 1, [120, 80, 48]],
])('applies %s of %d', (name, amount, expected) => {
  expect(renderEdits(['#64503c'], [{ ...NEUTRAL_ADJUSTMENT, [name]: amount }]).readColor(0.5, 0.5)).toEqual(
    expected,
  );
});

test('crops to the chosen part', () => {
  const picture = renderEdits(
    ['red', 'lime', 'blue', 'white'],
    [{ type: 'crop', rect: { x: 0.25, y: 0, width: 0.5, height: 0.5 } }],
  );

  expect([picture.width, picture.height, picture.readColor(0, 0), picture.readColor(0.999, 0.999)]).toEqual([
    200,
    100,
    GREEN,
    BLUE,
  ]);
});

test('rotates clockwise', () => {
  const picture = renderEdits(['red', 'blue'], [{ type: 'rotate', quarterTurnCount: 1 }]);

  expect([picture.width, picture.height, picture.readColor(0.5, 0.1), picture.readColor(0.5, 0.9)]).toEqual([
    200,
    400,
    RED,
    BLUE,
  ]);
});

test.each([
  [100, [100, 50]],
  [800, [400, 200]],
])('resizes to a maxEdge of %d without enlarging', (maxEdge, expected) => {
  const { width, height } = renderEdits(['red'], [{ type: 'resize', maxEdge }]);

  expect([width, height]).toEqual(expected);
});

test.each([0, 1, 2, 3])(
  'a box hides all of its subject after a crop, a filter and %d quarter turns',
  (quarterTurnCount) => {
    const picture = renderEdits(
      ['blue', 'red', 'blue', 'blue'],
      [
        { type: 'box', id: 'box', color: '#000000', rect: { x: 0.25, y: 0, width: 0.25, height: 1 } },
        { type: 'crop', rect: { x: 0, y: 0.25, width: 0.625, height: 0.5 } },
        { type: 'filter', name: 'vivid', strength: 1 },
        { type: 'rotate', quarterTurnCount },
      ],
    );

    const box = picture.findBounds(BLACK);
    expect([picture.findBounds(RED), box.width * box.height]).toEqual([null, expect.closeTo(0.4, 2)]);
  },
);

test('centres text on its position, in its colour', () => {
  const { left, right, top, bottom } = findTextBounds({ center: { x: 0.3, y: 0.7 } });

  expect([(left + right) / 2, (top + bottom) / 2]).toEqual([expect.closeTo(0.3, 1), expect.closeTo(0.7, 1)]);
});

test('scales text', () => {
  expect(findTextBounds({ fontSize: 0.4 }).width / findTextBounds({}).width).toBeCloseTo(2, 0);
});

test('rotates text', () => {
  expect(
    (findTextBounds({ rotationRad: Math.PI / 2 }).height * 200) / (findTextBounds({}).width * 400),
  ).toBeCloseTo(1, 1);
});

test('draws markup as text', () => {
  expect(findTextBounds({ text: '<b>&\'":%</b>' }).width).toBeGreaterThan(
    2 * findTextBounds({ text: '&\'":%' }).width,
  );
});

test.each([
  ['accents', 'í', 'Ŵ'],
  ['Hebrew', 'ו', 'ש'],
  ['Arabic', 'ا', 'س'],
  ['Japanese', 'ト', '真'],
])('draws %s with glyphs, whose widths differ as placeholder boxes do not', (_, narrowText, wideText) => {
  expect(findTextBounds({ text: narrowText, fontSize: 0.4 }).width).toBeLessThan(
    0.8 * findTextBounds({ text: wideText, fontSize: 0.4 }).width,
  );
});

test('joins Arabic letters', () => {
  expect(findTextBounds({ text: 'ببب' }).width).toBeLessThan(
    0.8 * findTextBounds({ text: 'ب\u200cب\u200cب' }).width,
  );
});

test.each([
  ['topText', (bounds) => bounds.bottom < 0.25],
  ['bottomText', (bounds) => bounds.top > 0.75],
])('puts a meme’s %s at its edge', (name, isAtEdge) => {
  const picture = renderEdits(['blue'], [{ type: 'meme', topText: '', bottomText: '', [name]: 'HELLO' }]);

  expect(isAtEdge(picture.findBounds(WHITE))).toBe(true);
});

test('wraps long meme text inside the top third, at the same words at any resolution', () => {
  const meme = {
    type: 'meme',
    topText: 'WHEN THE LIGHT IS FINALLY RIGHT AND EVERYONE IS HERE AT LAST',
    bottomText: '',
  };
  const [small, large] = [600, 1200].map((edge) =>
    renderEdits(['blue'], [meme], { width: edge, height: edge }).findBounds(WHITE),
  );

  expect([large.left > 0.03, large.right < 0.97, large.height > 0.2, large.bottom < 0.36]).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect([small.width, small.height]).toEqual([
    expect.closeTo(large.width, 1),
    expect.closeTo(large.height, 1),
  ]);
});
