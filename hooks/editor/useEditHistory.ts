import { useState } from 'react';
import { removeOperation, setOperation, type EditOperation } from '@/domain/editor/editOperations';
import {
  areOperationsEqual,
  commitOperations,
  createEditHistory,
  moveInHistory,
} from '@/lib/editor/editHistory';

type OperationsChange = (operations: EditOperation[]) => EditOperation[];

export interface EditControls {
  operations: EditOperation[];
  /** Shows an operation without making an undo step of it yet. */
  previewOperation: (operation: EditOperation) => void;
  previewChange: (getOperations: OperationsChange) => void;
  /** Makes one undo step of what has been previewed. */
  commitPreview: () => void;
  applyOperation: (operation: EditOperation) => void;
  /** Each key is a layer's id or another operation's type. */
  removeOperations: (...keys: string[]) => void;
}

interface EditHistoryControls extends EditControls {
  hasChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  undoStep: () => void;
  redoStep: () => void;
}

export function useEditHistory(initialOperations: EditOperation[]): EditHistoryControls {
  const [history, setHistory] = useState(() => createEditHistory(initialOperations));
  const { steps, stepIndex } = commitOperations(history);

  function previewChange(getOperations: OperationsChange): void {
    setHistory((current) => ({ ...current, operations: getOperations(current.operations) }));
  }

  function applyChange(getOperations: OperationsChange): void {
    setHistory((current) =>
      commitOperations({ ...commitOperations(current), operations: getOperations(current.operations) }),
    );
  }

  return {
    operations: history.operations,
    previewOperation: (operation) => previewChange((operations) => setOperation(operations, operation)),
    previewChange,
    commitPreview: () => setHistory(commitOperations),
    applyOperation: (operation) => applyChange((operations) => setOperation(operations, operation)),
    removeOperations: (...keys) => applyChange((operations) => keys.reduce(removeOperation, operations)),
    hasChanges: !areOperationsEqual(history.operations, steps[0]),
    canUndo: stepIndex > 0,
    canRedo: stepIndex < steps.length - 1,
    undoStep: () => setHistory((current) => moveInHistory(current, -1)),
    redoStep: () => setHistory((current) => moveInHistory(current, 1)),
  };
}
