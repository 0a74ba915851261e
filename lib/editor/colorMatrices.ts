import {
  findOperation,
  type EditOperation,
  type FilterName,
  type OperationOfType,
} from '@/domain/editor/editOperations';

/** Skia's layout: a row for each of red, green, blue and alpha, with four factors and an offset from 0 to 1. */
type ColorMatrix = number[];
type Rgb = [red: number, green: number, blue: number];

const LUMA_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];
const DISPLAY_GAMMA = 2.2;
const MAX_EXPOSURE_STOPS = 2;

function createMatrix(getEntry: (row: number, column: number) => number): ColorMatrix {
  return Array.from({ length: 20 }, (_, index) => getEntry(Math.floor(index / 5), index % 5));
}

function getEntry(matrix: ColorMatrix, row: number, column: number): number {
  return matrix[5 * row + column] ?? 0;
}

function scaleChannels(gains: Rgb, offsets: Rgb = [0, 0, 0]): ColorMatrix {
  return createMatrix((row, column) => {
    if (column === 4) return offsets[row] ?? 0;
    return column === row ? (gains[row] ?? 1) : 0;
  });
}

const IDENTITY = scaleChannels([1, 1, 1]);

function mixMatrices(from: ColorMatrix, to: ColorMatrix, amount: number): ColorMatrix {
  return createMatrix(
    (row, column) => (1 - amount) * getEntry(from, row, column) + amount * getEntry(to, row, column),
  );
}

/** Returns one matrix that applies `matrices` in order. */
function chainMatrices(...matrices: ColorMatrix[]): ColorMatrix {
  return matrices.reduce((first, second) =>
    createMatrix((row, column) =>
      [0, 1, 2, 3].reduce(
        (sum, index) => sum + getEntry(second, row, index) * getEntry(first, index, column),
        column === 4 ? getEntry(second, row, 4) : 0,
      ),
    ),
  );
}

function scaleSaturation(factor: number, weights = LUMA_WEIGHTS): ColorMatrix {
  const greyscale = createMatrix((row, column) =>
    row < 3 ? (weights[column] ?? 0) : getEntry(IDENTITY, row, column),
  );
  return mixMatrices(greyscale, IDENTITY, factor);
}

function scaleContrast(factor: number): ColorMatrix {
  const offset = (1 - factor) / 2;
  return scaleChannels([factor, factor, factor], [offset, offset, offset]);
}

const FILTER_MATRICES: Record<FilterName, ColorMatrix> = {
  golden: chainMatrices(scaleSaturation(1.1), scaleChannels([1.04, 0.94, 0.8], [0.07, 0.03, 0])),
  silver: chainMatrices(scaleSaturation(0), scaleChannels([0.96, 0.97, 0.98], [0.05, 0.05, 0.06])),
  fade: chainMatrices(scaleSaturation(0.7), scaleChannels([0.8, 0.79, 0.77], [0.17, 0.16, 0.16])),
  noir: chainMatrices(scaleSaturation(0, [0.5, 0.4, 0.04]), scaleContrast(1.55)),
  vivid: chainMatrices(scaleSaturation(1.55), scaleContrast(1.12)),
  arctic: chainMatrices(scaleSaturation(0.8), scaleChannels([0.84, 1, 1.14], [0, 0.03, 0.07])),
  sepia: chainMatrices(scaleSaturation(0), scaleChannels([1.08, 0.92, 0.68], [0.07, 0.03, 0])),
  cinema: chainMatrices(scaleSaturation(0.85), scaleChannels([1.28, 1.02, 0.74], [-0.16, -0.02, 0.1])),
  rose: chainMatrices(scaleSaturation(0.85), scaleChannels([0.98, 0.86, 0.92], [0.12, 0.04, 0.09])),
  forest: chainMatrices(scaleSaturation(0.8), scaleChannels([0.84, 0.98, 0.8], [0, 0.04, 0.02])),
  dusk: chainMatrices(scaleContrast(1.08), scaleChannels([0.88, 0.7, 0.88], [0.04, 0, 0.1])),
};

function getAdjustmentMatrix({
  exposure,
  contrast,
  saturation,
  warmth,
}: OperationOfType<'adjust'>): ColorMatrix {
  const gain = 2 ** ((exposure * MAX_EXPOSURE_STOPS) / DISPLAY_GAMMA);
  return chainMatrices(
    scaleChannels([gain * (1 + warmth / 5), gain, gain * (1 - warmth / 5)]),
    scaleContrast(1 + contrast / 2),
    scaleSaturation(1 + saturation),
  );
}

/** The adjustments, then the filter at its strength. */
export function getColorMatrix(operations: EditOperation[]): ColorMatrix {
  const adjustment = findOperation(operations, 'adjust');
  const filter = findOperation(operations, 'filter');
  return chainMatrices(
    adjustment ? getAdjustmentMatrix(adjustment) : IDENTITY,
    filter ? mixMatrices(IDENTITY, FILTER_MATRICES[filter.name], filter.strength) : IDENTITY,
  );
}
