import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { createSearchTokens, splitSearchWords } from '@/domain/search/searchTokens';
import type { AccountDocument } from '@/functions/src/accounts/accountDocuments';
import { getCollection } from '@/functions/src/firestore/getCollection';

/**
 * Firestore combines any number of equality filters without a composite index, but then orders by document id
 * alone. So each term is a field, and the id starts with the inverted follower count.
 */
export interface SearchEntry {
  accountId: string;
  cityId: string | null;
  terms: Record<string, true>;
}

const MAX_FOLLOWER_COUNT = 9_999_999_999;

export function getSearchEntryId(accountId: string, followerCount: number): string {
  return `${String(MAX_FOLLOWER_COUNT - followerCount).padStart(10, '0')}_${accountId}`;
}

/** `text` is a name prefix or a keyword, and `name` is a whole word of the name or handle. */
export function createTerm(kind: 'text' | 'name' | 'keyword' | 'type', value: string): string {
  return `${kind}_${value}`;
}

export function createKeywordTerms(words: string[]): string[] {
  return words.flatMap((word) => [createTerm('keyword', word), createTerm('text', word)]);
}

export function createProfileTerms({
  handle,
  displayName,
  bio,
  keywords,
  accountType,
}: AccountDocument): string[] {
  return [
    createTerm('type', accountType),
    ...splitSearchWords(`${handle} ${displayName}`).map((word) => createTerm('name', word)),
    ...createSearchTokens([handle, displayName]).map((token) => createTerm('text', token)),
    ...createKeywordTerms(splitSearchWords([bio, ...keywords].join(' '))),
  ];
}

export function getSearchEntries(firestore: Firestore): CollectionReference<SearchEntry> {
  return getCollection(firestore, 'searchEntries');
}

/** For each keyword word, the number of the account's public items that have it. */
export function getKeywordCountsRef(
  firestore: Firestore,
  accountId: string,
): DocumentReference<{ counts: Record<string, number> }> {
  return getCollection<{ counts: Record<string, number> }>(
    firestore,
    `accounts/${accountId}/searchState`,
  ).doc('keywords');
}

/** The cities that any account has named, so that a radius search skips the thousands without one. */
export function getKnownCitiesRef(firestore: Firestore): DocumentReference<{ cityIds: string[] }> {
  return getCollection<{ cityIds: string[] }>(firestore, 'searchState').doc('cities');
}
