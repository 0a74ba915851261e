import { randomUUID } from 'expo-crypto';
import type { Firestore } from 'firebase/firestore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { postDetailsSchema } from '@/domain/media/mediaSchemas';
import { getErrorMessage, isUnavailableError } from '@/services/api/apiErrors';
import type { ApiClient } from '@/services/api/createApiClient';
import { addMessage } from '@/services/messages/conversations';
import { RecordStorage } from '@/services/storage/RecordStorage';
import { requireConnection } from '@/stores/connectivityStore';
import { showErrorToast } from '@/stores/toastStore';
import type { UploadStore } from '@/stores/uploads/UploadStore';
import type { LocalMedia } from '@/stores/uploads/localMedia';

/** Its id is the message's `clientMessageId`. `uploading` waits for its attachment to be ready. */
const outboxMessageSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  text: z.string(),
  mediaId: z.string().nullable(),
  createdAtMs: z.number(),
  status: z.enum(['uploading', 'sending', 'failed']),
  failureMessage: z.string().default(''),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

interface OutboxOptions {
  accountId: string;
  firestore: Firestore;
  api: ApiClient;
  uploadStore: UploadStore;
}

/** Keeps each message on the device until the server has confirmed it. */
export class MessageOutbox {
  readonly state: StoreApi<{ messages: OutboxMessage[] }> = createStore(() => ({
    messages: [] as OutboxMessage[],
  }));
  private readonly storage: RecordStorage<OutboxMessage>;
  private readonly openedRecipientIds = new Set<string>();
  /** Messages are sent one at a time, so they arrive in the order in which they were written. */
  private lastDelivery: Promise<void> = Promise.resolve();

  private constructor(private readonly options: OutboxOptions) {
    this.storage = new RecordStorage(options.accountId, 'outbox', outboxMessageSchema);
  }

  static async load(options: OutboxOptions): Promise<MessageOutbox> {
    const outbox = new MessageOutbox(options);
    const messages = (await outbox.storage.readRecords())
      .map((message): OutboxMessage =>
        message.status === 'sending' ? { ...message, status: 'failed' } : message,
      )
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
    outbox.state.setState({ messages });
    return outbox;
  }

  /** Sends each attachment's message when its upload is ready. Returns a function that stops. */
  start(): () => void {
    this.settleAttachments();
    return this.options.uploadStore.state.subscribe(
      (state, previous) => state.items !== previous.items && this.settleAttachments(),
    );
  }

  /** Resolves to whether the message was delivered. If not, it stays in the outbox with its reason. */
  sendMessage(content: Pick<OutboxMessage, 'recipientId' | 'text' | 'mediaId'>): Promise<boolean> {
    return this.deliverMessage({
      ...content,
      id: randomUUID(),
      createdAtMs: Date.now(),
      status: 'sending',
      failureMessage: '',
    });
  }

  async sendAttachments(recipientId: string, files: LocalMedia[]): Promise<void> {
    const createdAtMs = Date.now();
    const details = postDetailsSchema.parse({
      audience: { privacy: 'individuals', accountIds: [recipientId] },
    });
    await this.options.uploadStore.addPost(
      { id: randomUUID(), purpose: 'attachment', details, createdAtMs },
      files,
    );
    await Promise.all(
      files.map(({ id }, index) =>
        this.saveMessage({
          id,
          recipientId,
          text: '',
          mediaId: id,
          createdAtMs: createdAtMs + index,
          status: 'uploading',
          failureMessage: '',
        }),
      ),
    );
    this.settleAttachments();
  }

  async deliverMessage(message: OutboxMessage): Promise<boolean> {
    const saving = this.saveMessage({ ...message, status: 'sending' });
    const delivery = this.lastDelivery.then(() => saving).then(() => this.writeMessage(message));
    this.lastDelivery = delivery.catch(() => undefined);
    try {
      await delivery;
    } catch (error) {
      const failureMessage = isUnavailableError(error)
        ? 'You can’t message this account.'
        : getErrorMessage(error);
      if (this.state.getState().messages.some(({ id }) => id === message.id))
        await this.saveMessage({ ...message, status: 'failed', failureMessage });
      return false;
    }
    await this.removeMessages([message.id]);
    return true;
  }

  async removeMessages(ids: string[]): Promise<void> {
    this.state.setState(({ messages }) => ({ messages: messages.filter(({ id }) => !ids.includes(id)) }));
    await this.storage.deleteRecords(ids);
  }

  private async writeMessage({ id, recipientId, text, mediaId }: OutboxMessage): Promise<void> {
    const { api, firestore, accountId } = this.options;
    requireConnection();
    if (!this.openedRecipientIds.has(recipientId))
      await api.messages.openConversation.mutate({ accountId: recipientId });
    this.openedRecipientIds.add(recipientId);
    await addMessage(
      { firestore, accountId, otherAccountId: recipientId },
      { clientMessageId: id, text, mediaId },
    );
  }

  private async saveMessage(message: OutboxMessage): Promise<void> {
    this.state.setState(({ messages }) => ({
      messages: [...messages.filter(({ id }) => id !== message.id), message].sort(
        (first, second) => first.createdAtMs - second.createdAtMs,
      ),
    }));
    await this.storage.writeRecords([message]);
  }

  /** An item leaves the upload queue when it is ready, or after it has been `cancelled`. */
  private settleAttachments(): void {
    for (const message of this.state.getState().messages.filter(({ status }) => status === 'uploading')) {
      const item = this.options.uploadStore.getItem(message.id);
      if (!item) this.deliverMessage(message).catch(showErrorToast);
      else if (item.status === 'cancelled') this.removeMessages([message.id]).catch(showErrorToast);
    }
  }
}
