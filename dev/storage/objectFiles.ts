import { createHmac, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export function getObjectPath(directory: string, key: string): string {
  return path.join(directory, 'files', key);
}

/** Like an S3 PUT, the object appears whole or not at all. */
async function createObjectFile(
  directory: string,
  key: string,
  writeFile: (filePath: string) => Promise<void>,
): Promise<void> {
  const objectPath = getObjectPath(directory, key);
  const temporaryPath = path.join(directory, `partial-${randomUUID()}`);
  try {
    await mkdir(directory, { recursive: true });
    await writeFile(temporaryPath);
    await mkdir(path.dirname(objectPath), { recursive: true });
    await rename(temporaryPath, objectPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function writeObjectFile(
  directory: string,
  key: string,
  chunks: AsyncIterable<Buffer> | Buffer[],
): Promise<void> {
  return createObjectFile(directory, key, (filePath) => pipeline(chunks, createWriteStream(filePath)));
}

export function copyObjectFile(directory: string, sourceKey: string, destinationKey: string): Promise<void> {
  return createObjectFile(directory, destinationKey, (filePath) =>
    copyFile(getObjectPath(directory, sourceKey), filePath),
  );
}

/** Returns the directory's signing secret, and creates it on first use. */
export function readSigningSecret(directory: string): string {
  const secretPath = path.join(directory, 'secret');
  if (!existsSync(secretPath)) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(secretPath, randomUUID());
  }
  return readFileSync(secretPath, 'utf8');
}

interface SignedRequest {
  method: string;
  key: string;
  expiresAtMs: number;
  /** Zero for a GET. */
  byteCount: number;
}

export function signRequest(secret: string, { method, key, expiresAtMs, byteCount }: SignedRequest): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([method, key, expiresAtMs, byteCount]))
    .digest('hex');
}
