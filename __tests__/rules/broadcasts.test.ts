import fc from 'fast-check';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { getClient, getOutcome, seedDocuments } from '../support/testRules';
import { RATE_LIMITS } from '@/domain/rateLimits';
import { PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { canViewContent } from '@/domain/visibility/canViewContent';
import { createViewer, NO_RELATIONSHIP } from '@/domain/visibility/relationship';
import { createLiveCommentQueries } from '@/services/live/liveComments';

const FAN_DOCUMENTS = {
  'accounts/host': { activeCircleIds: [], deletedAt: null },
  'accounts/host/relationships/viewer': { ...NO_RELATIONSHIP, isFollower: true },
  'broadcasts/show': { ownerId: 'host', state: 'live', audience: { privacy: 'fans' } },
};

function getComments(accountId, broadcastId = 'show') {
  return collection(getClient(accountId), `broadcasts/${broadcastId}/comments`);
}

function addComment(comments, fields = {}) {
  return getOutcome(
    addDoc(comments, { senderId: 'viewer', text: 'Hello', sentAt: serverTimestamp(), ...fields }),
  );
}

test('reading and writing comments follow canViewContent', async () => {
  const circleIds = fc.subarray(['first', 'second']);
  const cases = fc.record({
    audience: fc.record({
      privacy: fc.constantFrom(...PRIVACY_LEVELS),
      circleIds,
      accountIds: fc.subarray(['viewer', 'other']),
    }),
    relationship: fc.option(
      fc.record({
        isFollower: fc.boolean(),
        isFollowee: fc.boolean(),
        isBlocked: fc.constantFrom(false, false, false, true),
        circleIds,
      }),
      { freq: 8 },
    ),
    activeCircleIds: circleIds,
    isOwner: fc.constantFrom(false, false, false, false, false, true),
  });
  let caseCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.noBias(cases), async ({ audience, relationship, activeCircleIds, isOwner }) => {
      const ownerId = `host${(caseCount += 1)}`;
      const viewerId = isOwner ? ownerId : 'viewer';
      await seedDocuments({
        [`accounts/${ownerId}`]: { activeCircleIds, deletedAt: null },
        [`broadcasts/${ownerId}`]: { ownerId, state: 'live', audience },
        ...(relationship && { [`accounts/${ownerId}/relationships/viewer`]: relationship }),
      });
      const viewer = createViewer(viewerId, relationship ?? NO_RELATIONSHIP, activeCircleIds);
      const expected = canViewContent(viewer, { ownerId, audience }) ? 'allowed' : 'denied';
      const { sent, received } = createLiveCommentQueries(getClient(viewerId), ownerId, viewerId);

      expect([
        await getOutcome(getDocs(sent)),
        await getOutcome(getDocs(received)),
        await addComment(getComments(viewerId, ownerId), { senderId: viewerId }),
      ]).toEqual([expected, expected, expected]);
    }),
    { seed: 6, numRuns: 120 },
  );
});

test.each([
  [{}, 'allowed'],
  [{ text: '😍'.repeat(300) }, 'allowed'],
  [{ text: 'a'.repeat(601) }, 'denied'],
  [{ text: '' }, 'denied'],
  [{ senderId: 'host' }, 'denied'],
  [{ sentAt: new Date(0) }, 'denied'],
  [{ isPinned: true }, 'denied'],
])('validates the fields of comment %#', async (fields, expected) => {
  await seedDocuments(FAN_DOCUMENTS);

  expect(await addComment(getComments('viewer'), fields)).toBe(expected);
});

test.each([
  ['the broadcast has ended', { 'broadcasts/show': { ...FAN_DOCUMENTS['broadcasts/show'], state: 'ended' } }],
  ['the sender is deleted', { 'deletedAccounts/viewer': {} }],
  ['the host is deleted', { 'accounts/host': { activeCircleIds: [], deletedAt: new Date(0) } }],
])('denies a comment once %s', async (_, documents) => {
  await seedDocuments({ ...FAN_DOCUMENTS, ...documents });

  expect(await addComment(getComments('viewer'))).toBe('denied');
});

test.each([
  [RATE_LIMITS.comment.maxCount - 1, 'allowed'],
  [RATE_LIMITS.comment.maxCount, 'denied'],
])('after %i comments in an hour, another is %s', async (count, expected) => {
  const { windowMs } = RATE_LIMITS.comment;
  // The next window has the same count, since the emulator's clock can reach it during the test.
  const counters = [1, 2].map((offset) => [
    `accounts/viewer/rateLimits/comment_${(Math.floor(Date.now() / windowMs) + offset) * windowMs}`,
    { count },
  ]);
  await seedDocuments({ ...FAN_DOCUMENTS, ...Object.fromEntries(counters) });

  expect(await addComment(getComments('viewer'))).toBe(expected);
});

test('denies changing or deleting the comment of another member', async () => {
  await seedDocuments({ ...FAN_DOCUMENTS, 'broadcasts/show/comments/comment': { senderId: 'host' } });
  const comment = doc(getComments('viewer'), 'comment');

  expect(await getOutcome(updateDoc(comment, { text: 'Changed' }))).toBe('denied');
  expect(await getOutcome(deleteDoc(comment))).toBe('denied');
});

describe.each([
  ['comments', 'senderId', 'sent'],
  ['commentCopies', 'recipientId', 'received'],
])('%s', (collectionId, accountField, queryName) => {
  const path = `broadcasts/show/${collectionId}`;

  beforeEach(() =>
    seedDocuments({
      ...FAN_DOCUMENTS,
      [`${path}/own`]: { [accountField]: 'viewer' },
      [`${path}/other`]: { [accountField]: 'other' },
    }),
  );

  test(`allows getting only a document whose ${accountField} is the reader`, async () => {
    const getById = (id) => getOutcome(getDoc(doc(getClient('viewer'), path, id)));

    expect([await getById('own'), await getById('other')]).toEqual(['allowed', 'denied']);
  });

  test(`allows listing only documents whose ${accountField} is the reader`, async () => {
    const client = getClient('viewer');
    const queries = [
      createLiveCommentQueries(client, 'show', 'viewer')[queryName],
      createLiveCommentQueries(client, 'show', 'other')[queryName],
      collection(client, path),
    ];

    expect(await Promise.all(queries.map((query) => getOutcome(getDocs(query))))).toEqual([
      'allowed',
      'denied',
      'denied',
    ]);
  });
});

test('denies writing a copy of a comment', async () => {
  await seedDocuments(FAN_DOCUMENTS);
  const copy = doc(getClient('viewer'), 'broadcasts/show/commentCopies/copy');

  expect(await getOutcome(setDoc(copy, { senderId: 'viewer', recipientId: 'viewer' }))).toBe('denied');
});
