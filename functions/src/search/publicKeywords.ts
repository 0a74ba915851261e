import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getKeywordCountsRef } from './searchDocuments';

/** Applies the change of one item's `publicKeywords` to its owner's counts, with increments and no read. */
export function countPublicKeywords(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  previousWords: string[],
  nextWords: string[],
): void {
  const changes = [
    ...previousWords
      .filter((word) => !nextWords.includes(word))
      .map((word) => [word, FieldValue.increment(-1)]),
    ...nextWords
      .filter((word) => !previousWords.includes(word))
      .map((word) => [word, FieldValue.increment(1)]),
  ];
  if (changes.length > 0)
    transaction.set(
      getKeywordCountsRef(firestore, ownerId),
      { counts: Object.fromEntries(changes) },
      { merge: true },
    );
}
