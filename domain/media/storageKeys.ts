// Every key has the form "<area>/<mediaId>/<name>", so the record that guards an object is known from its key.

export function getStagingPrefix(mediaId: string): string {
  return `staging/${mediaId}/`;
}

export function getMediaPrefix(mediaId: string): string {
  return `media/${mediaId}/`;
}

export const FILE_ROLES = ['original', 'edited'] as const;
export type FileRole = (typeof FILE_ROLES)[number];

/** The only keys that a client can write. A task copies each object from there to its final key. */
export function getStagingKey(mediaId: string, fileRole: FileRole = 'original'): string {
  return `${getStagingPrefix(mediaId)}${fileRole}`;
}

export function getFileRoleFromKey(stagingKey: string): FileRole {
  return stagingKey.endsWith('/edited') ? 'edited' : 'original';
}

export const STORAGE_KEY_PATTERN = /^(?:staging|media)\/([A-Za-z0-9-]{1,128})\/[A-Za-z0-9-]{1,64}$/;

export function getMediaIdFromKey(key: string): string {
  const mediaId = STORAGE_KEY_PATTERN.exec(key)?.[1];
  if (!mediaId) throw new Error(`key "${key}" does not match STORAGE_KEY_PATTERN`);
  return mediaId;
}
