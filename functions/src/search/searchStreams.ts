import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { getSearchEntries, type SearchEntry } from './searchDocuments';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import { splitInFilterValues } from '@/functions/src/firestore/splitInFilterValues';

// Each stream yields batches of entries in result order, and reads only as far as it is consumed.

export interface Candidate extends SearchEntry {
  entryId: string;
  /** With `entryId`, the position to resume from: a relevance tier, a city id, or empty. */
  section: string;
}
export type SearchPosition = Pick<Candidate, 'entryId' | 'section'>;
export type CandidateStream = AsyncGenerator<Candidate[]>;

export interface SearchScope {
  firestore: Firestore;
  terms: string[];
  /** Nearest first. Null means everywhere. */
  cityIds: string[] | null;
}

async function readBatch(
  { firestore, terms, cityIds }: SearchScope,
  section: string,
  afterEntryId?: string,
): Promise<Candidate[]> {
  let query: Query<SearchEntry> = getSearchEntries(firestore);
  for (const term of terms) query = query.where(new FieldPath('terms', term), '==', true);
  if (cityIds) query = query.where('cityId', 'in', cityIds);
  query = query.orderBy(FieldPath.documentId());
  const { docs } = await (afterEntryId ? query.startAfter(afterEntryId) : query)
    .limit(ACCOUNT_PAGE_SIZE)
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), entryId: snapshot.id, section }));
}

export async function* streamByFollowers(
  scope: SearchScope,
  position: SearchPosition | null,
  section = '',
): CandidateStream {
  const cityChunks = scope.cityIds ? splitInFilterValues(scope.cityIds) : [null];
  let afterEntryId = position?.entryId;
  for (;;) {
    const batches = await Promise.all(
      cityChunks.map((cityIds) => readBatch({ ...scope, cityIds }, section, afterEntryId)),
    );
    const batch = batches
      .flat()
      .sort((first, second) => (first.entryId < second.entryId ? -1 : 1))
      .slice(0, ACCOUNT_PAGE_SIZE);
    yield batch;
    if (batch.length < ACCOUNT_PAGE_SIZE) return;
    afterEntryId = batch.at(-1)?.entryId;
  }
}

/** Accounts that have all of `nameTerms` come first, then the other matches. */
export async function* streamByRelevance(
  scope: SearchScope,
  position: SearchPosition | null,
  nameTerms: string[],
): CandidateStream {
  const isPastNameMatches = position?.section === 'other';
  if (!isPastNameMatches)
    yield* streamByFollowers({ ...scope, terms: [...scope.terms, ...nameTerms] }, position, 'name');
  for await (const batch of streamByFollowers(scope, isPastNameMatches ? position : null, 'other')) {
    yield batch.filter(({ terms }) => !nameTerms.every((term) => terms[term]));
  }
}

/** One query orders its cities by followers, so it is used only if it returns all their matches. Otherwise it is halved. */
async function* streamCities(scope: SearchScope, cityIds: string[]): CandidateStream {
  if (cityIds.length === 1) return yield* streamByFollowers({ ...scope, cityIds }, null, cityIds[0]);
  const batch = await readBatch({ ...scope, cityIds }, '');
  if (batch.length < ACCOUNT_PAGE_SIZE) {
    return yield cityIds.flatMap((cityId) =>
      batch.filter((entry) => entry.cityId === cityId).map((entry) => ({ ...entry, section: cityId })),
    );
  }
  const middleIndex = Math.floor(cityIds.length / 2);
  yield* streamCities(scope, cityIds.slice(0, middleIndex));
  yield* streamCities(scope, cityIds.slice(middleIndex));
}

export async function* streamByDistance(
  scope: SearchScope,
  position: SearchPosition | null,
  cityIds: string[],
): CandidateStream {
  const startIndex = Math.max(cityIds.indexOf(position?.section ?? ''), 0);
  const [firstCityId, ...laterCityIds] = cityIds.slice(startIndex);
  if (!firstCityId) return;
  yield* streamByFollowers({ ...scope, cityIds: [firstCityId] }, position, firstCityId);
  for (const chunk of splitInFilterValues(laterCityIds)) yield* streamCities(scope, chunk);
}
