import { readCityDistances } from './searchArea';
import { createTerm } from './searchDocuments';
import { listPublicMedia, matchesTerms } from './searchResults';
import {
  streamByDistance,
  streamByFollowers,
  streamByRelevance,
  type Candidate,
  type CandidateStream,
  type SearchPosition,
  type SearchScope,
} from './searchStreams';
import { ACCOUNT_PAGE_SIZE, MAX_SEARCH_WORDS } from '@/domain/limits';
import type { Page } from '@/domain/pagination';
import type { SearchFilters, SearchResult } from '@/domain/search/searchSchemas';
import { splitSearchWords } from '@/domain/search/searchTokens';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createProfileView } from '@/functions/src/accounts/accountViews';
import { ApiError } from '@/functions/src/api/errors';

export const SEARCH_CURSOR_PATTERN = /^(\w*):(\d{10}_[A-Za-z0-9-]+)$/;

interface SearchRequest extends SearchFilters {
  shouldIncludeMedia: boolean;
  cursor?: string | null;
}

function parsePosition(cursor: string | null | undefined): SearchPosition | null {
  const [, section = '', entryId] = SEARCH_CURSOR_PATTERN.exec(cursor ?? '') ?? [];
  return entryId ? { section, entryId } : null;
}

function createTerms({ text, keywords, accountType }: SearchFilters): string[] {
  const wordTerms = new Set([
    ...splitSearchWords(text).map((word) => createTerm('text', word)),
    ...splitSearchWords(keywords).map((word) => createTerm('keyword', word)),
  ]);
  if (wordTerms.size > MAX_SEARCH_WORDS) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `wordCount ${wordTerms.size} exceeds MAX_SEARCH_WORDS (${MAX_SEARCH_WORDS})`,
      userMessage: `Search with up to ${MAX_SEARCH_WORDS} words.`,
    });
  }
  return [...wordTerms, ...(accountType ? [createTerm('type', accountType)] : [])];
}

function openStream(scope: SearchScope, { text, order, cursor }: SearchRequest): CandidateStream {
  const position = parsePosition(cursor);
  const nameTerms = [...new Set(splitSearchWords(text))].map((word) => createTerm('name', word));
  if (order === 'distance' && scope.cityIds) return streamByDistance(scope, position, scope.cityIds);
  if (order === 'relevance' && nameTerms.length > 0) return streamByRelevance(scope, position, nameTerms);
  return streamByFollowers(scope, position);
}

/** Without any filter, the result is the accounts with the most followers. */
export async function findAccounts(
  reader: AccessReader,
  request: SearchRequest,
): Promise<Page<SearchResult>> {
  const { services, viewerId } = reader;
  const { text, keywords, area, shouldIncludeMedia } = request;
  // Text that has no word, such as "#", must not match everyone.
  if ([text, keywords].some((value) => value.trim() !== '' && splitSearchWords(value).length === 0))
    return { items: [], nextCursor: null };
  const terms = createTerms(request);
  const distances = area ? await readCityDistances(services, area) : null;

  async function createResult({ accountId, cityId }: Candidate): Promise<SearchResult | null> {
    const access = accountId === viewerId ? null : await reader.readOwnerAccess(accountId);
    if (!access || access.account.isHiddenFromSearch || !(await matchesTerms(reader, access, terms)))
      return null;
    const [profile, publicMedia] = await Promise.all([
      createProfileView(services, access),
      shouldIncludeMedia ? listPublicMedia(reader, accountId) : [],
    ]);
    return { ...profile, publicMedia, distanceKm: distances?.get(cityId ?? '') ?? null };
  }

  const items: SearchResult[] = [];
  for await (const batch of openStream(
    { firestore: services.firestore, terms, cityIds: distances && [...distances.keys()] },
    request,
  )) {
    while (batch.length > 0) {
      const candidates = batch.splice(0, ACCOUNT_PAGE_SIZE - items.length);
      items.push(...(await Promise.all(candidates.map(createResult))).filter((result) => result !== null));
      // A page fills only when all of these candidates are results, so the cursor never names a hidden account.
      const last = candidates.at(-1);
      if (last && items.length === ACCOUNT_PAGE_SIZE)
        return { items, nextCursor: `${last.section}:${last.entryId}` };
    }
  }
  return { items, nextCursor: null };
}
