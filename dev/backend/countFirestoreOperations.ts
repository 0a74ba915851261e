import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

export interface FirestoreCounts {
  readCount: number;
  writeCount: number;
}

type Method = (this: unknown, ...args: unknown[]) => unknown;

/** A document's own get, set, update and delete go through these. */
const READ_METHODS: [prototype: object, name: string][] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];
const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

/** Firestore bills each returned document, and one read for a query without results. */
function getReadCount(result: unknown): number {
  return Math.max(Array.isArray(result) ? result.length : ((result as { size?: number }).size ?? 1), 1);
}

/** Passes each result of a method to `onResult`. Returns a function that restores the method. */
function observeMethod(prototype: object, name: string, onResult: (result: unknown) => unknown): () => void {
  const methods = prototype as Record<string, Method | undefined>;
  const method = methods[name];
  if (!method) throw new Error(`${prototype.constructor.name} has no method "${name}"`);
  methods[name] = function (...args) {
    return onResult(method.apply(this, args));
  };
  return () => {
    methods[name] = method;
  };
}

/**
 * Counts the document reads and writes that this process makes while `action` runs, so run nothing beside it.
 * Each attempt of a transaction counts. Aggregations, streams and listeners are not counted.
 */
export async function countFirestoreOperations<Result>(
  action: () => Promise<Result>,
): Promise<FirestoreCounts & { result: Result }> {
  const counts: FirestoreCounts = { readCount: 0, writeCount: 0 };
  async function countReads(promise: unknown): Promise<unknown> {
    const result = await promise;
    counts.readCount += getReadCount(result);
    return result;
  }
  function countWrite(batch: unknown): unknown {
    counts.writeCount += 1;
    return batch;
  }

  const restoreMethods = [
    ...READ_METHODS.map(([prototype, name]) => observeMethod(prototype, name, countReads)),
    ...WRITE_METHOD_NAMES.map((name) => observeMethod(WriteBatch.prototype, name, countWrite)),
  ];
  try {
    const result = await action();
    return { ...counts, result };
  } finally {
    for (const restoreMethod of restoreMethods) restoreMethod();
  }
}
