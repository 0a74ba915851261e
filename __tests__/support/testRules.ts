import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const clients = new Map();

/** Returns a client under the real rules. Null is a signed-out user. */
export function getClient(accountId) {
  if (!clients.has(accountId)) {
    clients.set(
      accountId,
      (accountId
        ? environment.authenticatedContext(accountId)
        : environment.unauthenticatedContext()
      ).firestore(),
    );
  }
  return clients.get(accountId);
}

/** Writes documents, given by path, as the server would. */
export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
  });
}

/** Resolves to "allowed" or "denied". Any error but permission-denied fails the test. */
export function getOutcome(request) {
  return request.then(
    () => 'allowed',
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return 'denied';
    },
  );
}
