import type { IncomingMessage, ServerResponse } from 'node:http';
import { nodeHTTPRequestHandler } from '@trpc/server/adapters/node-http';
import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { apiRouter } from './apiRouter';
import type { ApiContext } from './trpc';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

async function readCaller(
  { auth }: ServerServices,
  request: IncomingMessage,
): Promise<Pick<ApiContext, 'callerId' | 'signedInAtMs'>> {
  const idToken = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (!idToken) return { callerId: null };
  try {
    const token = await auth.verifyIdToken(idToken);
    return { callerId: token.uid, signedInAtMs: token.auth_time * 1000 };
  } catch (error) {
    if (error instanceof FirebaseAuthError) return { callerId: null };
    throw error;
  }
}

/** Google's front end appends the peer's address. The entries before it are the client's own claim. */
function getClientAddress({ headers, socket }: IncomingMessage): string {
  return String(headers['x-forwarded-for'] ?? socket.remoteAddress).replace(/^.*,\s*/, '');
}

export function handleApiRequest(
  services: ServerServices,
  request: IncomingMessage & { path: string },
  response: ServerResponse,
): Promise<void> {
  return nodeHTTPRequestHandler({
    router: apiRouter,
    req: request,
    res: response,
    path: request.path.slice(1),
    // Queries arrive as POST, which keeps their input out of URLs and request logs.
    allowMethodOverride: true,
    createContext: async () => ({
      services,
      ...(await readCaller(services, request)),
      clientAddress: getClientAddress(request),
    }),
    onError: ({ error, path }) => {
      if (error.code === 'INTERNAL_SERVER_ERROR')
        logger.error(`procedure ${path} failed`, error.cause ?? error);
    },
  });
}
