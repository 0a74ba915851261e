import { backend, createMember, followAccount, publishPost } from '@/__tests__/support/testBackend';

const CITY_IDS = { milan: '3173435', monza: '3172629', como: '3178229', rome: '3169070', suva: '2198148' };

let searcher;

async function createProfile(handle, profile = {}) {
  const member = await createMember({ handle });
  await member.api.accounts.updateProfile({
    displayName: handle,
    accountType: 'personal',
    bio: '',
    website: '',
    ...profile,
  });
  return member;
}

async function findHandles(filters) {
  return (await searcher.api.search.findAccounts(filters)).items.map(({ handle }) => handle);
}

beforeAll(async () => {
  searcher = await createMember({ handle: 'searcher' });
  await createProfile('zoe_b', {
    displayName: 'Zoë Müller-Søren',
    accountType: 'model',
    cityId: CITY_IDS.milan,
    keywords: ['Café'],
  });
  await createProfile('monza_model', { accountType: 'model', cityId: CITY_IDS.monza, bio: 'Editorial work' });
  await followAccount(
    searcher,
    await createProfile('como_artist', { accountType: 'artist', cityId: CITY_IDS.como }),
  );
  await createProfile('rome_model', { accountType: 'model', cityId: CITY_IDS.rome });
  await createProfile('suva_artist', { accountType: 'artist', cityId: CITY_IDS.suva });
});

test.each(['zoe', ' ZOË ', 'mull', 'soren zo', '@Zoe_B', 'zoeb', '#cafe'])(
  'the text %j finds the account',
  async (text) => {
    expect(await findHandles({ text })).toEqual(['zoe_b']);
  },
);

test.each(['oe', 'zoe monza', '#'])('the text %j finds nothing', async (text) => {
  expect(await findHandles({ text })).toEqual([]);
});

test('a word of the bio is a keyword', async () => {
  expect(await findHandles({ keywords: 'EDITORIAL' })).toEqual(['monza_model']);
});

test('combines account type and city', async () => {
  expect(await findHandles({ accountType: 'model', area: { cityId: CITY_IDS.milan, radiusKm: 0 } })).toEqual([
    'zoe_b',
  ]);
});

test('orders a radius by distance', async () => {
  expect(await findHandles({ area: { cityId: CITY_IDS.milan, radiusKm: 50 }, order: 'distance' })).toEqual([
    'zoe_b',
    'monza_model',
    'como_artist',
  ]);
});

test('orders a radius by followers', async () => {
  expect((await findHandles({ area: { cityId: CITY_IDS.milan, radiusKm: 50 }, order: 'followers' }))[0]).toBe(
    'como_artist',
  );
});

test('a radius reaches across the antimeridian', async () => {
  expect(
    await findHandles({ area: { coordinates: { latitude: -18.2, longitude: -179.5 }, radiusKm: 250 } }),
  ).toEqual(['suva_artist']);
});

test('a whole name ranks above a more followed prefix match', async () => {
  await createProfile('kai');
  await followAccount(searcher, await createProfile('kaiser'));

  expect(await findHandles({ text: 'kai' })).toEqual(['kai', 'kaiser']);
});

test('omits an account that hides from search', async () => {
  const member = await createProfile('hidden_one');
  await member.api.search.setHiddenFromSearch({ isHidden: true });

  expect(await findHandles({ text: 'hidden' })).toEqual([]);
});

test.each([
  ['public', ['owner_public']],
  ['fans', []],
])('the keyword of a %s item finds %j', async (privacy, expectedHandles) => {
  await publishPost(await createProfile(`owner_${privacy}`), {
    keywords: [`glacier${privacy}`],
    audience: { privacy },
  });

  expect(await findHandles({ keywords: `glacier${privacy}` })).toEqual(expectedHandles);
});

test('stops matching a keyword as soon as its album is restricted', async () => {
  const owner = await createProfile('album_owner');
  const { albumId } = await owner.api.albums.createAlbum({ title: 'Work', audience: { privacy: 'public' } });
  await publishPost(owner, { keywords: ['volcano'], albumId, audience: { privacy: 'inherit' } });
  expect(await findHandles({ text: 'volcano' })).toEqual(['album_owner']);

  await owner.api.albums.updateAlbum({ albumId, changes: { audience: { privacy: 'private' } } });

  expect(await findHandles({ text: 'volcano' })).toEqual([]);
});

test('previews only public work, also to a fan', async () => {
  const owner = await createProfile('preview_owner');
  await followAccount(searcher, owner);
  const { mediaId } = await publishPost(owner);
  await publishPost(owner, { audience: { privacy: 'fans' } });
  await backend.runDueTasks();

  const { items } = await searcher.api.search.findAccounts({ text: 'preview', shouldIncludeMedia: true });

  expect(items[0].publicMedia.map(({ id }) => id)).toEqual([mediaId]);
});
