import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { listMissingIndexes } from '@/__tests__/support/indexes';
import { createAdminApp } from '@/dev/functions/createDevServices';

// Every functions test file and the browser suites end with this check. These tests show that it can fail.

async function listMissingAfter(createQuery) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(createAdminApp(projectId));
  await createQuery(firestore.collection('posts').where('ownerId', '==', 'a')).get();
  await firestore.terminate();
  return listMissingIndexes(projectId);
}

test('reports a query whose composite index is not declared', async () => {
  expect(await listMissingAfter((query) => query.orderBy('uploadedAt'))).toEqual([
    'COLLECTION posts: ownerId ASCENDING, uploadedAt ASCENDING',
  ]);
});

test('accepts a query whose composite index is declared', async () => {
  expect(await listMissingAfter((query) => query.orderBy('sortKey', 'desc'))).toEqual([]);
});

test('accepts equality filters without an index', async () => {
  expect(await listMissingAfter((query) => query.where('isDistributed', '==', true))).toEqual([]);
});
