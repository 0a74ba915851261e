import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { postDetailsSchema } from '@/domain/media/mediaSchemas';
import { mediaAudienceSchema, type MediaAudience } from '@/domain/visibility/audience';
import { UserFacingError } from '@/services/api/apiErrors';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { PickedFile } from '@/services/library/pickPhotos';
import { RecordStorage } from '@/services/storage/RecordStorage';
import type { UploadStore } from '@/stores/uploads/UploadStore';
import {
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
});
export type DraftDetails = z.infer<typeof draftDetailsSchema>;

export interface DraftState {
  details: DraftDetails;
  items: LocalMedia[];
}

function createEmptyDraft(): DraftState {
  return { details: draftDetailsSchema.parse({}), items: [] };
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

  /** Appends the files, and returns those that cannot be posted. */
  async addFiles(files: PickedFile[]): Promise<RefusedFile[]> {
    const nextSelectionIndex = (this.state.getState().items.at(-1)?.selectionIndex ?? -1) + 1;
    const { imported, refused } = await importFiles(this.fileStore, files, nextSelectionIndex);
    this.state.setState(({ items }) => ({ items: [...items, ...imported] }));
    await this.itemStorage.writeRecords(imported);
    return refused;
  }

  async updateItemTexts(itemId: string, texts: ItemTexts): Promise<void> {
    const items = this.state
      .getState()
      .items.map((item) => (item.id === itemId ? { ...item, ...texts } : item));
    this.state.setState({ items });
    await this.itemStorage.writeRecords(items.filter(({ id }) => id === itemId));
  }

  async removeItem(item: LocalMedia): Promise<void> {
    this.state.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
    await this.itemStorage.deleteRecords([item.id]);
    await this.fileStore.deleteFile(item.fileName);
  }

  async discardDraft(): Promise<void> {
    const { items } = this.state.getState();
    await this.clearRecords();
    for (const { fileName } of items) await this.fileStore.deleteFile(fileName);
  }

  /** Hands the draft and its files to the upload queue. If that fails, the draft is unchanged. */
  async postDraft(defaultAudience: MediaAudience): Promise<void> {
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
      { id: randomUUID(), purpose: 'post', details: result.data, createdAtMs: Date.now() },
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
