import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { DevInstance } from '../instance';
import { RelayLiveGateway } from './RelayLiveGateway';

const FRAME_LIFETIME_MS = 5000;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

type Reply = [status: number, body?: string];

/**
 * Stands in for the media server. POST /<broadcastId>/<action> asks the API's authorisation hook and returns a
 * connection id. POST /<broadcastId>/<action>/<connectionId> then sends or fetches one frame, as a base64 JPEG.
 */
export async function startRelayServer(instance: DevInstance, host: string): Promise<void> {
  const gateway = new RelayLiveGateway(instance);
  const connectionActions = new Map<string, string>();
  const latestFrames = new Map<string, { base64: string; timeMs: number }>();

  async function openConnection(broadcastId: string, action: string, token: string): Promise<Reply> {
    const id = randomUUID();
    const { ok } = await fetch(`${instance.apiUrl}/live.authorizeStream`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ action, path: broadcastId, token, id }),
    });
    if (!ok) return [401];
    connectionActions.set(id, action);
    await gateway.addConnection(broadcastId, id);
    return [200, id];
  }

  async function handleRequest(request: IncomingMessage): Promise<Reply> {
    if (request.method === 'OPTIONS') return [204];
    const [, broadcastId = '', action = '', connectionId] = (request.url ?? '').split('/');
    const body = await text(request);
    if (!connectionId)
      return openConnection(broadcastId, action, request.headers.authorization?.replace('Bearer ', '') ?? '');
    if (connectionActions.get(connectionId) !== action || !gateway.hasConnection(broadcastId, connectionId))
      return [410];

    const timeMs = Date.now();
    if (action === 'publish') {
      latestFrames.set(broadcastId, { base64: body, timeMs });
      await gateway.recordFrame(broadcastId, Buffer.from(body, 'base64'), timeMs);
      return [200];
    }
    const frame = latestFrames.get(broadcastId);
    return frame && timeMs - frame.timeMs < FRAME_LIFETIME_MS ? [200, frame.base64] : [404];
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      ([status, body]) => response.writeHead(status, CORS_HEADERS).end(body),
      (error: Error) => response.destroy(error),
    );
  });
  await once(server.listen(instance.ports.liveRelay, host), 'listening');
}
