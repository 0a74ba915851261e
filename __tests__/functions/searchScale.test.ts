import { distanceBetween } from 'geofire-common';
import { backend, createMember } from '@/__tests__/support/testBackend';
import { cloneAccounts } from '@/dev/backend/cloneAccounts';
import { countFirestoreOperations } from '@/dev/backend/countFirestoreOperations';
import { createCityView, loadCities } from '@/functions/src/cities/cityIndex';
import { addKnownCity } from '@/functions/src/search/indexAccount';

const MILAN = { id: '3173435', coordinates: [45.46427, 9.18951] };
const AREA = { cityId: MILAN.id, radiusKm: 100 };
const COMBINED_FILTERS = { text: 'ana', keywords: 'film', accountType: 'model', area: AREA };

let searcher, cities;

function getDistanceKm(city) {
  return distanceBetween(MILAN.coordinates, [city.latitude, city.longitude]);
}

/** The moduli are coprime, so every combination of properties occurs. */
function describeAccount(index) {
  return {
    handle: `a${index}`,
    displayName: ['Ana', 'Anatol'][index % 2],
    accountType: index % 3 === 0 ? 'artist' : 'model',
    keywords: index % 5 < 2 ? ['film'] : [],
    city: createCityView(cities[index % 53]),
    followerCount: index % 97,
  };
}

function addAccounts(start, end) {
  return cloneAccounts(
    backend,
    searcher,
    Array.from({ length: end - start }, (_, offset) => describeAccount(start + offset)),
  );
}

async function listAllResults(filters) {
  const results = [];
  let cursor;
  do {
    const page = await searcher.api.search.findAccounts({ ...filters, cursor });
    results.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

beforeAll(async () => {
  searcher = await createMember();
  cities = [...(await loadCities()).values()].filter((city) => getDistanceKm(city) < 130).slice(0, 53);
  for (const { id } of cities) await addKnownCity(backend.services, id);
  await addAccounts(0, 1000);
});

test.each(['relevance', 'distance', 'followers'])(
  'in %s order, the pages of a combined filter hold every match once',
  async (order) => {
    const expectedHandles = Array.from({ length: 1000 }, (_, index) => index)
      .filter((index) => index % 3 !== 0 && index % 5 < 2 && getDistanceKm(cities[index % 53]) <= 100)
      .map((index) => `a${index}`);

    const results = await listAllResults({ ...COMBINED_FILTERS, order });

    expect(results.map(({ handle }) => handle).sort()).toEqual(expectedHandles.sort());
  },
);

test('distances never decrease from page to page', async () => {
  const distances = (await listAllResults({ ...COMBINED_FILTERS, order: 'distance' })).map(
    ({ distanceKm }) => distanceKm,
  );

  expect(distances).toEqual([...distances].sort((first, second) => first - second));
});

test('a page’s reads do not grow from 1,000 to 10,000 accounts', async () => {
  const searches = [
    { text: 'ana' },
    { accountType: 'model', area: AREA },
    { ...COMBINED_FILTERS, order: 'distance' },
  ];
  async function countReads() {
    const readCounts = [];
    for (const filters of searches)
      readCounts.push(
        (await countFirestoreOperations(() => searcher.api.search.findAccounts(filters))).readCount,
      );
    return readCounts;
  }
  const smallCounts = await countReads();

  await addAccounts(1000, 10_000);

  (await countReads()).forEach((readCount, index) =>
    expect(readCount).toBeLessThanOrEqual(smallCounts[index]),
  );
}, 300_000);
