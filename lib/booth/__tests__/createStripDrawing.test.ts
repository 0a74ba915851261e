/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { createBandedImage, exportPixels, loadFonts } from '@/__tests__/support/skia';
import { BOOTH_TEMPLATES } from '@/lib/booth/boothTemplates';
import { createStripDrawing } from '@/lib/booth/createStripDrawing';

const [RED, GREEN, BLUE, YELLOW] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];
const fonts = loadFonts();

function renderStrip(label, change = {}) {
  const template = BOOTH_TEMPLATES.find((candidate) => candidate.label === label);
  const shots = ['red', 'lime', 'blue', 'yellow'].map((color) => createBandedImage([color]));
  return exportPixels(
    createStripDrawing({ template, shots, frameColor: '#000000', caption: '', ...change }, fonts),
  );
}

test.each([
  [
    'Classic',
    [1320, 3900],
    [
      [0.5, 0.12],
      [0.5, 0.37],
      [0.5, 0.62],
      [0.5, 0.87],
    ],
    [RED, GREEN, BLUE, YELLOW],
  ],
  [
    'Grid',
    [2580, 2580],
    [
      [0.25, 0.25],
      [0.75, 0.25],
      [0.25, 0.75],
      [0.75, 0.75],
    ],
    [RED, GREEN, BLUE, YELLOW],
  ],
  [
    'Trio',
    [3480, 1560],
    [
      [0.17, 0.5],
      [0.5, 0.5],
      [0.83, 0.5],
    ],
    [RED, GREEN, BLUE],
  ],
])('the %s template holds the shots in order', (label, expectedSize, points, expectedColors) => {
  const strip = renderStrip(label);

  expect([[strip.width, strip.height], points.map(([x, y]) => strip.readColor(x, y))]).toEqual([
    expectedSize,
    expectedColors,
  ]);
});

test('fills the border with the frame colour', () => {
  expect(renderStrip('Classic', { frameColor: '#f39c12' }).readColor(0.01, 0.5)).toEqual([243, 156, 18]);
});

test('a square frame holds the centre of a wide shot, undistorted', () => {
  const strip = renderStrip('Grid', { shots: [createBandedImage(['red', 'lime', 'blue', 'red'])] });

  expect([strip.readColor(0.04, 0.25), strip.readColor(0.47, 0.25), strip.findBounds(RED)]).toEqual([
    GREEN,
    BLUE,
    null,
  ]);
});

test('fits a long caption under the last frame, in a contrasting colour', () => {
  const strip = renderStrip('Classic', { caption: 'A very long night in Lisbon '.repeat(6) });

  const caption = strip.findBounds([255, 255, 255]);
  expect([caption.top > strip.findBounds(YELLOW).bottom, caption.bottom < 1, caption.left > 0.03]).toEqual([
    true,
    true,
    true,
  ]);
});
