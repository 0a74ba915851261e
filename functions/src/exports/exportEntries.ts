import { Readable } from 'node:stream';
import { Timestamp, type Firestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { filetypeextension as detectExtensions } from 'magic-bytes.js';
import type { ArchiveEntry } from './writeArchive';
import type { MediaDocument } from '@/functions/src/media/mediaDocuments';
import { getConversations, getMessages } from '@/functions/src/messages/conversationDocuments';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

const ITEM_FIELD_NAMES = [
  'caption',
  'altText',
  'keywords',
  'locationName',
  'albumId',
  'audience',
  'journalDate',
  'uploadedAt',
] as const;

function formatRecord(record: object): string {
  return JSON.stringify(record, (_, value: unknown) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
}

async function* formatJsonArray(records: AsyncIterable<object> | object[]): AsyncIterable<string> {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${formatRecord(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}

function createJsonEntry(path: string, listRecords: () => AsyncIterable<object> | object[]): ArchiveEntry {
  return {
    path,
    openStream: async () => Readable.from(formatJsonArray(listRecords()), { objectMode: false }),
  };
}

async function* streamRecords(query: Query, fieldNames: string[]): AsyncIterable<object> {
  for await (const snapshot of query.select(...fieldNames).stream() as AsyncIterable<QueryDocumentSnapshot>)
    yield { id: snapshot.id, ...snapshot.data() };
}

async function* streamOwnMessages(firestore: Firestore, accountId: string): AsyncIterable<object> {
  const { docs } = await getConversations(firestore).where('memberIds', 'array-contains', accountId).get();
  for (const conversation of docs) {
    const recipientId = conversation.data().memberIds.find((memberId) => memberId !== accountId);
    const messages = getMessages(firestore, conversation.id)
      .where('senderId', '==', accountId)
      .orderBy('sentAt');
    for await (const message of streamRecords(messages, ['text', 'mediaId', 'sentAt']))
      yield { ...message, recipientId };
  }
}

export function createRecordEntries(firestore: Firestore, accountId: string): ArchiveEntry[] {
  const createOwnedEntry = (
    collectionId: string,
    fieldNames: string[],
    path = `${collectionId}.json`,
  ): ArchiveEntry =>
    createJsonEntry(path, () =>
      streamRecords(firestore.collection(collectionId).where('ownerId', '==', accountId), fieldNames),
    );
  const profileFields = [
    'handle',
    'displayName',
    'accountType',
    'bio',
    'website',
    'city',
    'keywords',
    'createdAt',
  ];
  return [
    createJsonEntry('profile.json', () =>
      streamRecords(firestore.collection('accounts').where('__name__', '==', accountId), profileFields),
    ),
    createOwnedEntry('albums', [
      'title',
      'audience',
      'isPortfolio',
      'isDownloadEnabled',
      'coverMediaId',
      'createdAt',
      'deletedAt',
    ]),
    createOwnedEntry('circles', ['name', 'createdAt']),
    createOwnedEntry('circleMembers', ['circleId', 'memberId'], 'circle-members.json'),
    createOwnedEntry('events', [
      'title',
      'kind',
      'description',
      'audience',
      'stops',
      'isCancelled',
      'createdAt',
    ]),
    createJsonEntry('messages.json', () => streamOwnMessages(firestore, accountId)),
  ];
}

function getItemPath({ id, purpose, journalDate, deletedAt }: MediaDocument): string {
  const directory = purpose === 'post' ? 'journal' : purpose;
  return `${deletedAt ? 'recently-deleted' : directory}/${journalDate}/${id}`;
}

/** The editor exports JPEG or PNG, and the record does not say which. */
async function detectExtension(objectStore: ObjectStore, key: string): Promise<string> {
  for await (const chunk of await objectStore.readObject(key))
    return detectExtensions(chunk as Buffer)[0] ?? 'bin';
  return 'bin';
}

/** The originals of `items`, any edited versions, and one JSON file that describes them. */
export async function createMediaEntries(
  objectStore: ObjectStore,
  items: MediaDocument[],
  captionsPath: string,
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  const records: object[] = [];
  for (const media of items) {
    const { id, output } = media;
    if (!output) continue;
    const { originalKey, editedKey, originalFormat, sha256 } = output;
    const path = `${getItemPath(media)}.${originalFormat}`;
    entries.push({ path, openStream: () => objectStore.readObject(originalKey) });
    if (editedKey)
      entries.push({
        path: `${getItemPath(media)}-edited.${await detectExtension(objectStore, editedKey)}`,
        openStream: () => objectStore.readObject(editedKey),
      });
    records.push({
      id,
      path,
      sha256,
      ...Object.fromEntries(ITEM_FIELD_NAMES.map((name) => [name, media[name]])),
    });
  }
  return [...entries, createJsonEntry(captionsPath, () => records)];
}
