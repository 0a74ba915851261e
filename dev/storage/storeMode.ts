import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** `slow` throttles transfers, `fail` answers 500 and `refuse` answers 403. */
export const STORE_MODES = ['normal', 'slow', 'fail', 'refuse'] as const;
type StoreMode = (typeof STORE_MODES)[number];

// The mode is a file, so the object server and every functions process see a change at once.
function getModePath(directory: string): string {
  return path.join(directory, 'mode');
}

export function readStoreMode(directory: string): StoreMode {
  const modePath = getModePath(directory);
  return existsSync(modePath) ? (readFileSync(modePath, 'utf8') as StoreMode) : 'normal';
}

export function writeStoreMode(directory: string, mode: StoreMode): void {
  mkdirSync(directory, { recursive: true });
  writeFileSync(getModePath(directory), mode);
}
