import type { QueryClient } from '@tanstack/react-query';
import { createTRPCOptionsProxy, type TRPCOptionsProxy } from '@trpc/tanstack-react-query';
import { createApiClient, type ApiClient, type ApiRouter } from '@/services/api/createApiClient';
import { getAccountIdToken } from '@/services/auth/getAccountIdToken';
import { HttpMediaStore } from '@/services/implementations/HttpMediaStore';
import type { AppServices } from '@/services/interfaces/AppServices';
import type { MediaStore } from '@/services/interfaces/MediaStore';
import { createQueryClient } from '@/services/queries/createQueryClient';
import { createQueryPersistence, type QueryPersistence } from '@/services/queries/queryPersistence';
import { DraftStore } from '@/stores/compose/DraftStore';
import { setServerReachable } from '@/stores/connectivityStore';
import { MessageOutbox } from '@/stores/messages/MessageOutbox';
import { UploadQueue } from '@/stores/uploads/UploadQueue';
import { UploadStore } from '@/stores/uploads/UploadStore';

/** Everything that belongs to one signed-in account. The next account gets its own. */
export interface AccountSession {
  accountId: string;
  api: ApiClient;
  /** Query options and keys for the API's procedures. */
  trpc: TRPCOptionsProxy<ApiRouter>;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  mediaStore: MediaStore;
  uploadStore: UploadStore;
  uploadQueue: UploadQueue;
  draftStore: DraftStore;
  messageOutbox: MessageOutbox;
}

/** `accountId` is null for a signed-out caller. */
export function createAccountApiClient({ apiUrl, auth }: AppServices, accountId: string | null): ApiClient {
  return createApiClient({
    apiUrl,
    getIdToken: async () => (accountId ? getAccountIdToken(auth, accountId) : null),
    onReachabilityChange: setServerReachable,
  });
}

/** Loads the account's upload queue and draft from the device. It makes no request. */
export async function createAccountSession(
  services: AppServices,
  accountId: string,
): Promise<AccountSession> {
  const { fileStore } = services;
  const api = createAccountApiClient(services, accountId);
  const queryClient = createQueryClient();
  const trpc = createTRPCOptionsProxy<ApiRouter>({ client: api, queryClient });
  const mediaStore = new HttpMediaStore(api, services.fileUploader);
  const uploadStore = await UploadStore.load(accountId, fileStore);

  async function refreshOwnMedia(): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries(trpc.media.pathFilter()),
      queryClient.invalidateQueries(trpc.albums.pathFilter()),
      queryClient.invalidateQueries(trpc.events.pathFilter()),
      queryClient.invalidateQueries(trpc.accounts.pathFilter()),
    ]);
  }

  return {
    accountId,
    api,
    trpc,
    queryClient,
    queryPersistence: createQueryPersistence(accountId),
    mediaStore,
    uploadStore,
    uploadQueue: new UploadQueue({
      store: uploadStore,
      api,
      mediaStore,
      fileStore,
      onMediaChange: refreshOwnMedia,
    }),
    messageOutbox: await MessageOutbox.load({ accountId, firestore: services.firestore, api, uploadStore }),
    draftStore: await DraftStore.load(accountId, fileStore, uploadStore),
  };
}
