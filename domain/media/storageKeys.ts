// Every key has the form "<area>/<mediaId>/<name>", so the record that guards an object is known from its key.

export function getStagingPrefix(mediaId: string): string {
  return `staging/${mediaId}/`;
}

export function getMediaPrefix(mediaId: string): string {
  return `media/${mediaId}/`;
}

/** The only key that a client can write. A task copies the object from there to its final key. */
export function getStagingKey(mediaId: string): string {
  return `${getStagingPrefix(mediaId)}original`;
}

export const STORAGE_KEY_PATTERN = /^(?:staging|media)\/([A-Za-z0-9-]{1,128})\/[A-Za-z0-9-]{1,64}$/;

export function getMediaIdFromKey(key: string): string {
  const mediaId = STORAGE_KEY_PATTERN.exec(key)?.[1];
  if (!mediaId) throw new Error(`key "${key}" does not match STORAGE_KEY_PATTERN`);
  return mediaId;
}
