import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getClient, getOutcome, seedDocuments } from '@/__tests__/support/testRules';

/** Every collection that only the server writes, with what the owner of its document may do. */
const SERVER_DOCUMENTS = [
  ['accounts/owner', ['get']],
  ['accounts/owner/albumCounts/album', []],
  ['accounts/owner/relationships/other', []],
  ['accounts/owner/timelineEntries/post', []],
  ['accounts/owner/conversationSummaries/other', ['get', 'list', 'listAll']],
  ['accounts/owner/notifications/notification', []],
  ['accounts/owner/searchState/keywords', []],
  ['conversations/other_owner', []],
  ['media/media/comments/comment', []],
  ['media/media/likes/owner', []],
  ['pushTokens/hash', []],
  ['accounts/owner/rateLimits/search', []],
  ['rateLimits/hash', []],
  ['exports/owner', []],
  ['reports/report', []],
  ['reposts/album_media', []],
  ['searchEntries/entry', []],
  ['searchState/cities', []],
  ['albums/album', ['get', 'list']],
  ['blocks/owner_other', []],
  ['circleMembers/circle_other', []],
  ['circles/circle', []],
  ['accounts/owner/liveState/latest', []],
  ['broadcasts/broadcast', []],
  ['broadcasts/broadcast/participants/owner', []],
  ['accounts/owner/eventEntries/event', []],
  ['events/event', []],
  ['rsvps/event_owner', []],

  ['deletedAccounts/gone', []],
  ['followRequests/other_owner', []],
  ['follows/owner_other', []],
  ['handles/owner', []],
  ['media/media', ['get', 'list']],
  ['posts/post', ['get', 'list']],
];

const OWNED_DATA = { ownerId: 'owner' };

async function listAllowedOperations(accountId, path) {
  const client = getClient(accountId);
  const parent = collection(client, path.slice(0, path.lastIndexOf('/')));
  const createOutcome = await getOutcome(setDoc(doc(client, path), OWNED_DATA));
  await seedDocuments({ [path]: OWNED_DATA });
  const outcomes = {
    get: await getOutcome(getDoc(doc(client, path))),
    list: await getOutcome(getDocs(query(parent, where('ownerId', '==', 'owner')))),
    listAll: await getOutcome(getDocs(parent)),
    create: createOutcome,
    update: await getOutcome(updateDoc(doc(client, path), { caption: 'changed' })),
    delete: await getOutcome(deleteDoc(doc(client, path))),
  };
  return Object.keys(outcomes).filter((operation) => outcomes[operation] === 'allowed');
}

describe.each(SERVER_DOCUMENTS)('%s', (path, ownerOperations) => {
  test(`allows its owner only [${ownerOperations}]`, async () => {
    expect(await listAllowedOperations('owner', path)).toEqual(ownerOperations);
  });

  test('allows another member nothing', async () => {
    expect(await listAllowedOperations('other', path)).toEqual([]);
  });

  test('allows a signed-out user nothing', async () => {
    expect(await listAllowedOperations(null, path)).toEqual([]);
  });
});

test.each([
  ['accounts/owner', { role: 'admin' }],
  ['accounts/owner', { plan: 'pro' }],
  ['accounts/owner', { followerCount: 1000 }],
  ['accounts/owner', { handle: 'other' }],
  ['media/media', { status: 'ready' }],
  ['posts/post', { accessGroups: {} }],
])('denies the owner of %s a write of %j', async (path, change) => {
  await seedDocuments({ [path]: OWNED_DATA });

  expect(await getOutcome(updateDoc(doc(getClient('owner'), path), change))).toBe('denied');
});

test('allows a deleted account nothing on its own media', async () => {
  await seedDocuments({ 'deletedAccounts/owner': {} });

  expect(await listAllowedOperations('owner', 'media/media')).toEqual([]);
});
