import {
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

const PATH = 'accountSettings/owner';
const SETTINGS = {
  timeZone: 'UTC',
  defaultAudience: { privacy: 'friends', circleIds: [], accountIds: [] },
  defaultWatermark: false,
  watermarkText: '@owner',
  mutedNotifications: [],
  messagePolicy: 'everyone',
};

function updateSettings(accountId, change) {
  return getOutcome(updateDoc(doc(getClient(accountId), PATH), { updatedAt: serverTimestamp(), ...change }));
}

describe.each([
  ['owner', 'allowed'],
  ['other', 'denied'],
  [null, 'denied'],
])('as %s', (accountId, expectedOutcome) => {
  test('create is denied', async () => {
    expect(
      await getOutcome(
        setDoc(doc(getClient(accountId), PATH), { ...SETTINGS, updatedAt: serverTimestamp() }),
      ),
    ).toBe('denied');
  });

  describe('with stored settings', () => {
    beforeEach(() => seedDocuments({ [PATH]: SETTINGS }));

    test(`get is ${expectedOutcome}`, async () => {
      expect(await getOutcome(getDoc(doc(getClient(accountId), PATH)))).toBe(expectedOutcome);
    });

    test(`update is ${expectedOutcome}`, async () => {
      const defaultAudience = { privacy: 'circle', circleIds: ['circle-1'], accountIds: [] };
      expect(await updateSettings(accountId, { timeZone: 'Asia/Tokyo', defaultAudience })).toBe(
        expectedOutcome,
      );
    });

    test('list is denied', async () => {
      expect(await getOutcome(getDocs(collection(getClient(accountId), 'accountSettings')))).toBe('denied');
    });

    test('delete is denied', async () => {
      expect(await getOutcome(deleteDoc(doc(getClient(accountId), PATH)))).toBe('denied');
    });
  });
});

test.each([
  ['an unknown message policy', { messagePolicy: 'admins' }],
  ['a role', { role: 'admin' }],
  ['a plan', { plan: 'pro' }],
  ['a counter', { followerCount: 1 }],
  ['a status', { status: 'verified' }],
  ['a client timestamp', { updatedAt: new Date(0) }],
  ['a wrong type', { defaultWatermark: 'yes' }],
  ['an overlong text', { watermarkText: 'x'.repeat(121) }],
  ['an unknown privacy level', { 'defaultAudience.privacy': 'everyone' }],
  ['21 circles', { 'defaultAudience.circleIds': Array(21).fill('circle') }],
  ['an id that is a path', { 'defaultAudience.accountIds': ['a/b'] }],
])('denies the owner an update with %s', async (_, change) => {
  await seedDocuments({ [PATH]: SETTINGS });

  expect(await updateSettings('owner', change)).toBe('denied');
});
