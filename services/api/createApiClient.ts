import { createTRPCClient, httpBatchLink, type TRPCClient } from '@trpc/client';
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import { ConnectionError, isConnectionError } from './apiErrors';
import type { ApiRouter } from '@/functions/src/api/apiRouter';

export type { ApiRouter };
export type ApiClient = TRPCClient<ApiRouter>;
export type ApiInputs = inferRouterInputs<ApiRouter>;
export type ApiOutputs = inferRouterOutputs<ApiRouter>;

const REQUEST_TIMEOUT_MS = 45_000;
const MAX_BATCH_SIZE = 20;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

interface ApiClientOptions {
  apiUrl: string;
  getIdToken: () => Promise<string | null>;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** A captive portal answers in the API's stead with a page of its own. A gateway's 5xx page is a server error. */
function isCaptivePortalResponse({ status, headers }: Response): boolean {
  const isJson = headers.get('content-type')?.includes('application/json') ?? false;
  return !isJson && (status < 500 || status === NETWORK_AUTHENTICATION_REQUIRED);
}

/** The timeout covers the body too, since `fetch` resolves with the headers and a body can stall or break off. */
async function fetchText(url: string, request: RequestInit): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    return { response, text: await response.text() };
  } catch (cause) {
    throw new ConnectionError(`no complete response from ${url}`, { cause });
  } finally {
    clearTimeout(timeout);
  }
}

async function sendRequest(
  url: string,
  request: RequestInit,
  idToken: string | null,
): Promise<Pick<Response, 'ok' | 'json'>> {
  const headers = { ...request.headers, ...(idToken ? { Authorization: `Bearer ${idToken}` } : {}) };
  const { response, text } = await fetchText(url, { ...request, headers });
  if (isCaptivePortalResponse(response))
    throw new ConnectionError(`the response from ${url} is not from the API`);
  return { ok: response.ok, json: async () => JSON.parse(text) as unknown };
}

export function createApiClient({ apiUrl, getIdToken, onReachabilityChange }: ApiClientOptions): ApiClient {
  const link = httpBatchLink({
    url: apiUrl,
    methodOverride: 'POST',
    maxItems: MAX_BATCH_SIZE,
    fetch: async (url, request) => {
      try {
        const response = await sendRequest(String(url), request as RequestInit, await getIdToken());
        onReachabilityChange(true);
        return response;
      } catch (error) {
        if (isConnectionError(error)) onReachabilityChange(false);
        throw error;
      }
    },
  });
  return createTRPCClient<ApiRouter>({ links: [link] });
}
