import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { EditOperation } from '@/domain/editor/editOperations';
import { postDetailsSchema } from '@/domain/media/mediaSchemas';
import { mediaAudienceSchema, type MediaAudience } from '@/domain/visibility/audience';
import { UserFacingError } from '@/services/api/apiErrors';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { PickedFile } from '@/services/library/pickPhotos';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { UploadStore } from '@/stores/uploads/UploadStore';
import {
  deleteLocalMedia,
  importFile,
  importFiles,
  localMediaSchema,
  type ItemTexts,
  type LocalMedia,
  type RefusedFile,
} from '@/stores/uploads/localMedia';

/** Text is kept as typed, also past its limit. It is validated when the draft is posted. */
const draftDetailsSchema = z.object({
  id: z.literal('details').default('details'),
  caption: z.string().default(''),
  keywords: z.array(z.string()).default([]),
  /** Null until it is filled in or typed. */
  locationName: z.string().nullable().default(null),
  isLocationShown: z.boolean().default(false),
  albumId: z.string().nullable().default(null),
  /** Null means the account's default. */
  audience: mediaAudienceSchema.nullable().default(null),
  /** Null means the account's default. */
  isWatermarked: z.boolean().nullable().default(null),
});
export type DraftDetails = z.infer<typeof draftDetailsSchema>;

interface DraftState {
  details: DraftDetails;
  items: LocalMedia[];
  /** The files of the latest selection that cannot be posted. They are not stored. */
  refusedFiles: RefusedFile[];
}

function createEmptyDraft(): DraftState {
  return { details: draftDetailsSchema.parse({}), items: [], refusedFiles: [] };
}

function checkItemTexts({ caption, altText }: ItemTexts, index: number): void {
  const { error } = postDetailsSchema.pick({ caption: true, altText: true }).safeParse({ caption, altText });
  if (error) throw new UserFacingError(error.message, `Item ${index + 1}: ${error.issues[0]?.message}`);
}

/** The post being composed, mirrored on the device. */
export class DraftStore {
  readonly state: StoreApi<DraftState> = createStore(createEmptyDraft);
  private readonly detailsStorage: RecordStorage<DraftDetails>;
  private readonly itemStorage: RecordStorage<LocalMedia>;

  private constructor(
    accountId: string,
    private readonly fileStore: LocalFileStore,
    private readonly uploadStore: UploadStore,
  ) {
    this.detailsStorage = new RecordStorage(accountId, 'draftDetails', draftDetailsSchema);
    this.itemStorage = new RecordStorage(accountId, 'draftItems', localMediaSchema);
  }

  static async load(
    accountId: string,
    fileStore: LocalFileStore,
    uploadStore: UploadStore,
  ): Promise<DraftStore> {
    const store = new DraftStore(accountId, fileStore, uploadStore);
    const [details = createEmptyDraft().details] = await store.detailsStorage.readRecords();
    const items = (await store.itemStorage.readRecords()).sort(
      (first, second) => first.selectionIndex - second.selectionIndex,
    );
    store.state.setState({ details, items });
    // The app stopped after queueing this draft and before clearing it.
    if (items.some(({ id }) => uploadStore.getItem(id))) await store.clearRecords();
    return store;
  }

  async updateDetails(change: Partial<DraftDetails>): Promise<void> {
    const details = { ...this.state.getState().details, ...change };
    this.state.setState({ details });
    await this.detailsStorage.writeRecords([details]);
  }

  /** Appends the files that can be posted, and returns their items. */
  async addFiles(files: PickedFile[]): Promise<LocalMedia[]> {
    const nextSelectionIndex = (this.state.getState().items.at(-1)?.selectionIndex ?? -1) + 1;
    const { imported, refused } = await importFiles(this.fileStore, files, nextSelectionIndex);
    this.state.setState(({ items }) => ({ items: [...items, ...imported], refusedFiles: refused }));
    await this.itemStorage.writeRecords(imported);
    return imported;
  }

  /** Stores the editor's export beside the original. Null reverts the item to its original. */
  async setItemEdit(
    item: LocalMedia,
    result: { file: PickedFile; operations: EditOperation[] } | null,
  ): Promise<void> {
    let edit: LocalMedia['edit'] = null;
    if (result) {
      const { fileName, byteCount, width, height } = await importFile(
        this.fileStore,
        result.file,
        item.selectionIndex,
      );
      edit = { fileName, byteCount, width, height, operations: result.operations };
    }
    await this.replaceItem(item.id, { edit });
    if (item.edit) await this.fileStore.deleteFile(item.edit.fileName);
  }

  private async replaceItem(id: string, change: Partial<LocalMedia>): Promise<void> {
    const items = this.state.getState().items.map((item) => (item.id === id ? { ...item, ...change } : item));
    this.state.setState({ items });
    await this.itemStorage.writeRecords(items.filter((item) => item.id === id));
  }

  updateItemTexts(itemId: string, texts: ItemTexts): Promise<void> {
    return this.replaceItem(itemId, texts);
  }

  async removeItem(item: LocalMedia): Promise<void> {
    this.state.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    await this.itemStorage.deleteRecords([item.id]);
    await deleteLocalMedia(this.fileStore, item);
  }

  async discardDraft(): Promise<void> {
    const { items } = this.state.getState();
    await this.clearRecords();
    for (const item of items) await deleteLocalMedia(this.fileStore, item);
  }

  /** Hands the draft and its files to the upload queue. If that fails, the draft is unchanged. */
  async postDraft(defaultAudience: MediaAudience, watermarkText: string | null = null): Promise<void> {
    const { details, items } = this.state.getState();
    const result = postDetailsSchema.safeParse({
      ...details,
      locationName: details.locationName ?? '',
      audience: details.audience ?? defaultAudience,
    });
    if (!result.success)
      throw new UserFacingError(result.error.message, result.error.issues[0]?.message ?? '');
    items.forEach(checkItemTexts);
    await this.uploadStore.addPost(
      { id: randomUUID(), purpose: 'post', details: result.data, watermarkText, createdAtMs: Date.now() },
      items,
    );
    await this.clearRecords();
  }

  private async clearRecords(): Promise<void> {
    const { details, items } = this.state.getState();
    this.state.setState(createEmptyDraft());
    await this.itemStorage.deleteRecords(items.map(({ id }) => id));
    await this.detailsStorage.deleteRecords([details.id]);
  }
}
