import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { deleteLocalMedia, type LocalMedia } from './localMedia';
import {
  uploadItemSchema,
  uploadPostSchema,
  type UploadItem,
  type UploadItemChange,
  type UploadPost,
} from './uploadRecords';
import { RETRY_CHANGE } from './uploadTransitions';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import { RecordStorage } from '@/services/storage/RecordStorage';

export interface UploadQueueState {
  posts: ReadonlyMap<string, UploadPost>;
  /** In upload order. */
  items: ReadonlyMap<string, UploadItem>;
  /** Has an entry for each running transfer. It is apart from `items`, so progress re-renders one row. */
  sentByteCounts: ReadonlyMap<string, number>;
  /** The items that became ready since the queue was last empty. */
  postedCount: number;
  isPaused: boolean;
}

const pauseRecordSchema = z.object({ id: z.literal('pause'), isPaused: z.boolean() });

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The upload queue's state, mirrored on the device. `UploadQueue` does the work. */
export class UploadStore {
  readonly state: StoreApi<UploadQueueState> = createStore<UploadQueueState>(() => ({
    posts: new Map(),
    items: new Map(),
    sentByteCounts: new Map(),
    postedCount: 0,
    isPaused: false,
  }));
  private readonly postStorage: RecordStorage<UploadPost>;
  private readonly itemStorage: RecordStorage<UploadItem>;
  private readonly pauseStorage: RecordStorage<z.infer<typeof pauseRecordSchema>>;

  private constructor(
    accountId: string,
    private readonly fileStore: LocalFileStore,
  ) {
    this.postStorage = new RecordStorage(accountId, 'uploadPosts', uploadPostSchema);
    this.itemStorage = new RecordStorage(accountId, 'uploadItems', uploadItemSchema);
    this.pauseStorage = new RecordStorage(accountId, 'uploadPause', pauseRecordSchema);
  }

  static async load(accountId: string, fileStore: LocalFileStore): Promise<UploadStore> {
    const store = new UploadStore(accountId, fileStore);
    const posts = indexById(await store.postStorage.readRecords());
    const [pauseRecord] = await store.pauseStorage.readRecords();
    const getPostTime = (item: UploadItem): number => posts.get(item.postId)?.createdAtMs ?? 0;
    const items = (await store.itemStorage.readRecords()).sort(
      (first, second) =>
        getPostTime(first) - getPostTime(second) || first.selectionIndex - second.selectionIndex,
    );
    store.state.setState({ posts, items: indexById(items), isPaused: pauseRecord?.isPaused ?? false });
    return store;
  }

  getItem(id: string): UploadItem | undefined {
    return this.state.getState().items.get(id);
  }

  listItems(): UploadItem[] {
    return [...this.state.getState().items.values()];
  }

  /** Resolves once the post is stored. If storing fails, nothing is queued. */
  async addPost(post: UploadPost, media: LocalMedia[]): Promise<void> {
    const newItems = media.map((file): UploadItem => ({
      ...file,
      postId: post.id,
      status: 'queued',
      failureCount: 0,
      failure: null,
    }));
    await this.postStorage.writeRecords([post]);
    await this.itemStorage.writeRecords(newItems);
    this.state.setState(({ posts, items, postedCount }) => ({
      posts: new Map(posts).set(post.id, post),
      items: indexById([...items.values(), ...newItems]),
      postedCount: items.size === 0 ? 0 : postedCount,
    }));
  }

  async updateItems(ids: string[], change: UploadItemChange): Promise<void> {
    const changedItems = ids.flatMap((id) => this.getItem(id) ?? []).map((item) => ({ ...item, ...change }));
    this.state.setState({ items: indexById([...this.listItems(), ...changedItems]) });
    await this.itemStorage.writeRecords(changedItems);
  }

  /** Removes items with their files, and each post that has no items left. */
  async removeItems(removedItems: UploadItem[], outcome: 'posted' | 'cancelled'): Promise<void> {
    if (removedItems.length === 0) return;
    const state = this.state.getState();
    const items = new Map(state.items);
    for (const { id } of removedItems) items.delete(id);
    const remainingPostIds = new Set([...items.values()].map(({ postId }) => postId));
    const emptyPostIds = removedItems.map(({ postId }) => postId).filter((id) => !remainingPostIds.has(id));
    this.state.setState({
      items,
      posts: indexById([...state.posts.values()].filter(({ id }) => !emptyPostIds.includes(id))),
      postedCount: state.postedCount + (outcome === 'posted' ? removedItems.length : 0),
    });
    await this.itemStorage.deleteRecords(removedItems.map(({ id }) => id));
    await this.postStorage.deleteRecords(emptyPostIds);
    for (const item of removedItems) await deleteLocalMedia(this.fileStore, item);
  }

  /** Null ends the item's transfer. */
  setSentByteCount(id: string, sentByteCount: number | null): void {
    const sentByteCounts = new Map(this.state.getState().sentByteCounts);
    if (sentByteCount === null) sentByteCounts.delete(id);
    else sentByteCounts.set(id, sentByteCount);
    this.state.setState({ sentByteCounts });
  }

  async setPaused(isPaused: boolean): Promise<void> {
    this.state.setState({ isPaused });
    await this.pauseStorage.writeRecords([{ id: 'pause', isPaused }]);
  }

  retryItems(ids: string[]): Promise<void> {
    return this.updateItems(
      ids.filter((id) => this.getItem(id)?.failure?.canRetry),
      RETRY_CHANGE,
    );
  }

  cancelItems(ids: string[]): Promise<void> {
    return this.updateItems(ids, { status: 'cancelled', failure: null });
  }
}
