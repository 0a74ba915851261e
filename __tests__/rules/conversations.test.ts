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
import { getClient, getOutcome, seedDocuments } from '@/__tests__/support/testRules';

const MESSAGES_PATH = 'conversations/ana_ben/messages';
const READ_STATE_PATH = 'conversations/ana_ben/readStates/ana';
const READ_STATE = { lastReadAt: new Date(0), clearedAt: new Date(0) };

beforeEach(() =>
  seedDocuments({
    'conversations/ana_ben': { memberIds: ['ana', 'ben'] },
    [`${MESSAGES_PATH}/first`]: { senderId: 'ana', text: 'Hello' },
    [READ_STATE_PATH]: READ_STATE,
  }),
);

function addMessage(accountId, change = {}, path = MESSAGES_PATH) {
  const message = {
    clientMessageId: 'id-1',
    senderId: accountId,
    text: 'Hi',
    mediaId: null,
    sentAt: serverTimestamp(),
    readBy: [],
    ...change,
  };
  return getOutcome(addDoc(collection(getClient(accountId), path), message));
}

function selectAllowed(outcomes) {
  return Object.keys(outcomes).filter((operation) => outcomes[operation] === 'allowed');
}

async function listMessageOperations(accountId) {
  const messageRef = doc(getClient(accountId), MESSAGES_PATH, 'first');
  return selectAllowed({
    get: await getOutcome(getDoc(messageRef)),
    list: await getOutcome(getDocs(messageRef.parent)),
    create: await addMessage(accountId),
    update: await getOutcome(updateDoc(messageRef, { readBy: [accountId] })),
    delete: await getOutcome(deleteDoc(messageRef)),
  });
}

test.each([
  ['ana', ['get', 'list', 'create', 'delete']],
  ['ben', ['get', 'list', 'create']],
  ['carl', []],
  [null, []],
])('on ana’s message, %s may %j', async (accountId, expectedOperations) => {
  expect(await listMessageOperations(accountId)).toEqual(expectedOperations);
});

test.each([
  ['a block', { 'accounts/ana/relationships/ben': { isBlocked: true } }],
  ['the other member’s deletion', { 'deletedAccounts/ana': {} }],
  ['his own deletion', { 'deletedAccounts/ben': {} }],
])('after %s, ben may do nothing', async (_, documents) => {
  await seedDocuments(documents);

  expect(await listMessageOperations('ben')).toEqual([]);
});

test('denies a message before the API has opened the conversation', async () => {
  expect(await addMessage('ana', {}, 'conversations/ana_carl/messages')).toBe('denied');
});

test.each([
  ['2,200 emoji', { text: '📷'.repeat(2200) }, 'allowed'],
  ['only media', { text: '', mediaId: 'media-1' }, 'allowed'],
  ['no content', { text: '' }, 'denied'],
  ['an overlong text', { text: 'x'.repeat(4401) }, 'denied'],
  ['another sender', { senderId: 'ben' }, 'denied'],
  ['a client timestamp', { sentAt: new Date(0) }, 'denied'],
  ['a read receipt', { readBy: ['ben'] }, 'denied'],
  ['a path as its mediaId', { mediaId: 'a/b' }, 'denied'],
  ['an extra field', { role: 'admin' }, 'denied'],
])('a message with %s', async (_, change, expectedOutcome) => {
  expect(await addMessage('ana', change)).toBe(expectedOutcome);
});

test.each([
  ['ana', ['get', 'update']],
  ['ben', []],
  ['carl', []],
  [null, []],
])('on ana’s read state, %s may %j', async (accountId, expectedOperations) => {
  const stateRef = doc(getClient(accountId), READ_STATE_PATH);

  expect(
    selectAllowed({
      get: await getOutcome(getDoc(stateRef)),
      list: await getOutcome(getDocs(stateRef.parent)),
      create: await getOutcome(
        setDoc(doc(getClient(accountId), 'conversations/ana_carl/readStates/ana'), READ_STATE),
      ),
      update: await getOutcome(updateDoc(stateRef, { lastReadAt: serverTimestamp() })),
      delete: await getOutcome(deleteDoc(stateRef)),
    }),
  ).toEqual(expectedOperations);
});

test('denies a read state with a client timestamp', async () => {
  expect(
    await getOutcome(updateDoc(doc(getClient('ana'), READ_STATE_PATH), { lastReadAt: new Date(2100, 0) })),
  ).toBe('denied');
});
