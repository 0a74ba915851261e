import { readFileSync } from 'node:fs';

const { indexes: declaredIndexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

/**
 * Ids, flags and enumerations, which no query orders by. The emulator's report does not tell an equality filter
 * from an ascending order, so every other field is taken for an order and needs a declared index.
 */
const EQUALITY_FIELD_PATTERN =
  /(Ids?|Keys|Keywords)$|^(is[A-Z]|terms\.)|(^|\.)(status|state|purpose|kind|answer|privacy)$/;

function isEqualityField({ fieldPath, order }) {
  return order !== 'DESCENDING' && (fieldPath === '__name__' || EQUALITY_FIELD_PATTERN.test(fieldPath));
}

/** The fields before the last are filters, whose order makes no difference. */
function describeIndex(collectionGroup, { queryScope, fields }) {
  const names = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order ?? 'CONTAINS'}`);
  return `${queryScope} ${collectionGroup}: ${[...names.slice(0, -1).sort(), names.at(-1)].join(', ')}`;
}

/** The emulator does not enforce composite indexes, but it reports those that a project's queries have used. */
export async function listMissingIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const declared = declaredIndexes.map((index) => describeIndex(index.collectionGroup, index));
  return (
    reports
      // Firestore serves equality filters alone by merging single-field indexes.
      .filter(({ index }) => !index.fields.every(isEqualityField))
      .map(({ index }) => describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)[1], index))
      .filter((description) => !declared.includes(description))
  );
}
