import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const BODY = Buffer.from('0123456789');

/** S3's minimum for every part but the last. */
const FIRST_PART = Buffer.alloc(5 * 1024 * 1024, 'a');

function createKey(prefix = `media/${randomUUID()}/`) {
  return `${prefix}${randomUUID()}`;
}

/** The behaviour that every ObjectStore has. */
export function describeObjectStoreContract(getStore) {
  async function writeObject(key = createKey()) {
    await getStore().writeObject(key, BODY, 'image/jpeg');
    return key;
  }

  async function readText(key) {
    return (await buffer(await getStore().readObject(key))).toString();
  }

  async function startUpload() {
    const key = createKey();
    const uploadId = await getStore().createMultipartUpload(key);
    async function putPart(partNumber, body, byteCount = body.length) {
      const url = await getStore().createPartUrl(key, uploadId, { partNumber, byteCount }, new Date());
      return (await fetch(url, { method: 'PUT', body })).status;
    }
    return { key, uploadId, putPart };
  }

  test('stores a stream that is longer than one part', async () => {
    const key = createKey();
    await getStore().writeStream(key, Readable.from([FIRST_PART, FIRST_PART, BODY]), 'video/mp4');

    expect(await getStore().getByteCount(key)).toBe(10_485_770);
  });

  test('stores nothing of a stream that fails', async () => {
    const key = createKey();
    async function* readChunks() {
      yield* [FIRST_PART, FIRST_PART];
      throw new Error('the source failed');
    }

    await expect(getStore().writeStream(key, Readable.from(readChunks()), 'video/mp4')).rejects.toBeDefined();
    expect(await getStore().getByteCount(key)).toBeNull();
  });

  test('lists no parts of a new upload', async () => {
    const { key, uploadId } = await startUpload();

    expect(await getStore().listParts(key, uploadId)).toEqual([]);
  });

  test('lists a part that was sent twice once', async () => {
    const { key, uploadId, putPart } = await startUpload();
    await putPart(2, BODY);
    await putPart(2, BODY);

    expect(await getStore().listParts(key, uploadId)).toEqual([{ partNumber: 2, byteCount: 10 }]);
  });

  test('joins parts in the order of their numbers', async () => {
    const { key, uploadId, putPart } = await startUpload();
    await putPart(2, BODY);
    await putPart(1, FIRST_PART);
    await getStore().completeMultipartUpload(key, uploadId);

    expect((await readText(key)).slice(FIRST_PART.length - 2)).toBe('aa0123456789');
  });

  test('refuses a part whose length differs from the signed one', async () => {
    expect(await (await startUpload()).putPart(1, BODY, 9)).toBe(403);
  });

  test('lists no parts of an upload that was aborted, also twice', async () => {
    const { key, uploadId, putPart } = await startUpload();
    await putPart(1, BODY);
    await getStore().abortMultipartUpload(key, uploadId);
    await getStore().abortMultipartUpload(key, uploadId);

    expect(await getStore().listParts(key, uploadId)).toEqual([]);
  });

  test('reads back a written object', async () => {
    expect(await readText(await writeObject())).toBe('0123456789');
  });

  test('returns the byte count of an object', async () => {
    expect(await getStore().getByteCount(await writeObject())).toBe(10);
  });

  test('returns null as the byte count of a missing object', async () => {
    expect(await getStore().getByteCount(createKey())).toBeNull();
  });

  test('rejects a read of a missing object', async () => {
    await expect(getStore().readObject(createKey())).rejects.toBeDefined();
  });

  test('keeps a copy when its source is replaced', async () => {
    const [sourceKey, copyKey] = [await writeObject(), createKey()];
    await getStore().copyObject(sourceKey, copyKey);
    await getStore().writeObject(sourceKey, Buffer.from('replaced'), 'image/jpeg');

    expect(await readText(copyKey)).toBe('0123456789');
  });

  test('deletes an object, also twice', async () => {
    const key = await writeObject();
    await getStore().deleteObject(key);
    await getStore().deleteObject(key);

    expect(await getStore().getByteCount(key)).toBeNull();
  });

  test('deletes the objects under a prefix and no others', async () => {
    const id = randomUUID();
    const keys = [
      await writeObject(createKey(`media/${id}/`)),
      await writeObject(createKey(`media/${id}/`)),
      await writeObject(createKey(`media/${id}0/`)),
    ];
    await getStore().deletePrefix(`media/${id}/`);

    expect(await Promise.all(keys.map((key) => getStore().getByteCount(key)))).toEqual([null, null, 10]);
  });

  test('stores the body of a PUT to an upload URL', async () => {
    const key = createKey();
    await fetch(await getStore().createUploadUrl(key, 10, new Date()), { method: 'PUT', body: BODY });

    expect(await readText(key)).toBe('0123456789');
  });

  test('refuses a PUT whose length differs from the signed one', async () => {
    const response = await fetch(await getStore().createUploadUrl(createKey(), 9, new Date()), {
      method: 'PUT',
      body: BODY,
    });

    expect(response.status).toBe(403);
  });

  test('refuses a PUT to a download URL', async () => {
    const response = await fetch(await getStore().createDownloadUrl(await writeObject(), new Date()), {
      method: 'PUT',
      body: BODY,
    });

    expect(response.status).toBe(403);
  });

  test('serves a range from a download URL', async () => {
    const response = await fetch(await getStore().createDownloadUrl(await writeObject(), new Date()), {
      headers: { Range: 'bytes=2-4' },
    });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  test('refuses a signature for another key', async () => {
    const [signedKey, otherKey] = [await writeObject(), await writeObject()];
    const url = await getStore().createDownloadUrl(signedKey, new Date());

    expect((await fetch(url.replace(signedKey, otherKey))).status).toBe(403);
  });

  test('accepts a URL signed 14 minutes ago', async () => {
    const url = await getStore().createUploadUrl(createKey(), 10, new Date(Date.now() - 14 * 60_000));

    expect((await fetch(url, { method: 'PUT', body: BODY })).status).toBe(200);
  });

  test('says that a URL signed 16 minutes ago has expired', async () => {
    const url = await getStore().createUploadUrl(createKey(), 10, new Date(Date.now() - 16 * 60_000));
    const response = await fetch(url, { method: 'PUT', body: BODY });

    expect([response.status, await response.text()]).toEqual([403, expect.stringMatching(/expired/i)]);
  });
}
