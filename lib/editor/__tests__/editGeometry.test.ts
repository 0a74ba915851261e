import fc from 'fast-check';
import { getEditGeometry, toOutputPoint, toSourcePoint } from '@/lib/editor/editGeometry';
import { commitOperations, createEditHistory, moveInHistory } from '@/lib/editor/editHistory';
import { resizeRect } from '@/lib/editor/rects';

const OPTIONS = { seed: 1, numRuns: 200 };
const RECT = { x: 0.2, y: 0.3, width: 0.5, height: 0.25 };
const offsets = fc.integer({ min: -200, max: 200 }).map((value) => value / 100);
const points = fc.record({ x: offsets, y: offsets });
const corners = fc.record({ x: fc.constantFrom(0, 1), y: fc.constantFrom(0, 1) });

test('a point returns from the output to where it was on the source', () => {
  fc.assert(
    fc.property(points, fc.nat(3), (point, quarterTurnCount) => {
      const geometry = getEditGeometry({ width: 400, height: 200 }, [
        { type: 'crop', rect: RECT },
        { type: 'rotate', quarterTurnCount },
      ]);
      expect(toSourcePoint(geometry, toOutputPoint(geometry, point))).toEqual({
        x: expect.closeTo(point.x),
        y: expect.closeTo(point.y),
      });
    }),
    OPTIONS,
  );
});

test('a resized rectangle stays inside the picture', () => {
  fc.assert(
    fc.property(corners, points, fc.boolean(), (corner, delta, isAspectLocked) => {
      const { x, y, width, height } = resizeRect(RECT, corner, delta, isAspectLocked);
      expect(Math.min(x, y, 1 - x - width, 1 - y - height, width - 0.01, height - 0.01)).toBeGreaterThan(
        -1e-9,
      );
    }),
    OPTIONS,
  );
});

test('a locked rectangle keeps its aspect ratio', () => {
  fc.assert(
    fc.property(corners, points, (corner, delta) => {
      const { width, height } = resizeRect(RECT, corner, delta, true);
      expect(width / height).toBeCloseTo(2);
    }),
    OPTIONS,
  );
});

describe('history', () => {
  const [first, second] = [100, 200].map((maxEdge) => [{ type: 'resize', maxEdge }]);
  const edited = commitOperations({ ...createEditHistory([]), operations: first });

  test('redo restores what undo removed', () => {
    const undone = moveInHistory(edited, -1);

    expect([undone.operations, moveInHistory(undone, 1).operations]).toEqual([[], first]);
  });

  test('a new edit drops the undone steps', () => {
    expect(commitOperations({ ...moveInHistory(edited, -1), operations: second }).steps).toEqual([
      [],
      second,
    ]);
  });

  test('undo removes text that is still being typed, and no more', () => {
    expect(moveInHistory({ ...edited, operations: second }, -1).operations).toEqual(first);
  });
});
