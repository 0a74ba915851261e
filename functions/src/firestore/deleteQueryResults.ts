import type { Query } from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 400;

/** Deletes every document that `query` matches. Subcollections stay. */
export async function deleteQueryResults<Document>(query: Query<Document>): Promise<void> {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  if (docs.length === DELETE_BATCH_SIZE) await deleteQueryResults(query);
}
