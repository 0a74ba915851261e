/** Hidden content must give NOT_FOUND, and no other error. */
export async function readIfFound(request) {
  try {
    return await request;
  } catch (error) {
    if (error.code === 'NOT_FOUND') return undefined;
    throw error;
  }
}

export async function collectFacts(items, listFacts) {
  return (await Promise.all(items.map(listFacts))).flat();
}

/** A count as one fact for each unit, so that too high a count is a leak and too low a count is missing. */
export function listCountFacts(id, count) {
  return Array.from({ length: count }, (_, index) => `${id} has at least ${index + 1} items`);
}
