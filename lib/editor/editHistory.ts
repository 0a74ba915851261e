import type { EditOperation } from '@/domain/editor/editOperations';

interface EditHistory {
  /** Every committed list, oldest first. */
  steps: EditOperation[][];
  stepIndex: number;
  /** What is shown. It differs from the current step during a drag or while text is typed. */
  operations: EditOperation[];
}

export function createEditHistory(operations: EditOperation[]): EditHistory {
  return { steps: [operations], stepIndex: 0, operations };
}

export function areOperationsEqual(first: EditOperation[], second: EditOperation[] | undefined): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Makes the shown operations one undo step, and drops the steps that had been undone. */
export function commitOperations(history: EditHistory): EditHistory {
  const { steps, stepIndex, operations } = history;
  if (areOperationsEqual(operations, steps[stepIndex])) return history;
  return { steps: [...steps.slice(0, stepIndex + 1), operations], stepIndex: stepIndex + 1, operations };
}

/** An `offset` of -1 undoes and 1 redoes. Past either end, nothing changes. */
export function moveInHistory(history: EditHistory, offset: -1 | 1): EditHistory {
  const committed = commitOperations(history);
  const stepIndex = committed.stepIndex + offset;
  const operations = committed.steps[stepIndex];
  return operations ? { ...committed, stepIndex, operations } : committed;
}
