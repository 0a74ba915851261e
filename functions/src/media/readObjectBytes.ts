import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

/** `buffer` from node:stream/consumers copies the bytes twice, and the extra copy causes full garbage collections. */
export async function readObjectBytes(objectStore: ObjectStore, key: string): Promise<Buffer> {
  return Buffer.concat((await (await objectStore.readObject(key)).toArray()) as Buffer[]);
}
