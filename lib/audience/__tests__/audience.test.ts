import { createAudience } from '@/domain/visibility/audience';
import { getAudienceForAlbum, listAlbumLevels } from '@/lib/audience/albumAudiences';
import { describeAudience } from '@/lib/audience/describeAudience';

const CLIENTS = { ...createAudience('circle'), circleIds: ['c1'] };
const DETAILS = {
  circles: [{ id: 'c1', name: 'Clients', memberCount: 3 }],
  accountNames: ['Ana', 'Bo', 'Cy', 'Di'],
};

test.each([
  [createAudience('friends'), ['inherit', 'circle', 'individuals', 'private']],
  [CLIENTS, ['inherit', 'individuals', 'private']],
  [createAudience('private'), ['inherit']],
])('offers nothing looser than an album with %j', (albumAudience, expectedLevels) => {
  expect(listAlbumLevels(albumAudience)).toEqual(expectedLevels);
});

test('a draft keeps a chosen audience that is stricter than its new album', () => {
  expect(getAudienceForAlbum(createAudience('private'), null, createAudience('public')).privacy).toBe(
    'private',
  );
});

test('a draft follows a new album that is stricter than its chosen audience', () => {
  expect(getAudienceForAlbum(createAudience('public'), null, CLIENTS).privacy).toBe('inherit');
});

test('a draft that leaves an album keeps the album’s audience', () => {
  expect(getAudienceForAlbum(createAudience('inherit'), CLIENTS, null)).toEqual(CLIENTS);
});

test.each([
  [createAudience('inherit'), CLIENTS, 'The 3 people in Clients will see this.'],
  [CLIENTS, createAudience('fans'), 'The 3 people in Clients will see this, if they can also see the album.'],
  [{ ...CLIENTS, circleIds: ['deleted'] }, null, 'No circle is chosen, so only you will see this.'],
  [
    { ...createAudience('individuals'), accountIds: ['a', 'b', 'c', 'd'] },
    null,
    'Ana, Bo and 2 others will see this.',
  ],
])('describes %j in an album with %j', (audience, albumAudience, expectedSentence) => {
  expect(describeAudience(audience, albumAudience, DETAILS)).toBe(expectedSentence);
});
