import { MAX_CACHE_LENGTH, serializeCache } from '@/services/queries/queryPersistence';

function createQuery(path, data, dataUpdatedAt = 0) {
  return { queryKey: [path.split('.')], state: { data, dataUpdatedAt } };
}

function serializeQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

test('keeps the timeline when newer queries would fill the cache', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);

  const queries = serializeQueries([
    createQuery('media.listMedia', data, 2),
    createQuery('timeline.listPosts', data, 1),
  ]);

  expect(queries.map(({ queryKey }) => queryKey[0].join('.'))).toEqual(['timeline.listPosts']);
});

test('keeps the first three pages of a list', () => {
  const [query] = serializeQueries([
    createQuery('timeline.listPosts', { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] }),
  ]);

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });
});
