import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import send from 'send';
import { getObjectPath, readSigningSecret, signRequest, writeObjectFile } from './objectFiles';
import { readStoreMode } from './storeMode';

const SLOW_BYTES_PER_MS = 100;
const SLOW_RESPONSE_DELAY_MS = 1500;

async function* throttleChunks(directory: string, chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  for await (const chunk of chunks) {
    if (readStoreMode(directory) === 'slow') await sleep(chunk.length / SLOW_BYTES_PER_MS);
    yield chunk;
  }
}

async function isMp4File(filePath: string): Promise<boolean> {
  return (
    existsSync(filePath) &&
    /^ftyp(isom|mp4|M4A)/.test(await text(createReadStream(filePath, { start: 4, end: 11 })))
  );
}

/** The body has the form of an S3 error. */
function sendError(
  request: IncomingMessage,
  response: ServerResponse,
  status: number,
  message: string,
): void {
  // A browser reports a network error if the response arrives before it has sent the whole body.
  request.resume().once('end', () => {
    response
      .writeHead(status, { 'Content-Type': 'application/xml' })
      .end(`<Error><Message>${message}</Message></Error>`);
  });
}

async function handleRequest(
  directory: string,
  secret: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Methods', 'GET, PUT');
  response.setHeader('Access-Control-Allow-Headers', '*');
  response.setHeader('Access-Control-Expose-Headers', '*');
  if (request.method === 'OPTIONS') return void response.end();

  const url = new URL(request.url ?? '', 'http://localhost');
  const key = url.pathname.slice(1);
  const method = request.method ?? '';
  const expiresAtMs = Number(url.searchParams.get('expires'));
  const byteCount = method === 'PUT' ? Number(request.headers['content-length']) : 0;
  const mode = readStoreMode(directory);

  if (mode === 'fail') return sendError(request, response, 500, 'Internal error');
  if (
    mode === 'refuse' ||
    url.searchParams.get('signature') !== signRequest(secret, { method, key, expiresAtMs, byteCount })
  ) {
    return sendError(request, response, 403, 'Access denied');
  }
  if (expiresAtMs < Date.now()) return sendError(request, response, 403, 'Request has expired');

  if (method === 'PUT') await writeObjectFile(directory, key, throttleChunks(directory, request));
  if (mode === 'slow') await sleep(SLOW_RESPONSE_DELAY_MS);
  if (method === 'PUT') return void response.end();
  // Keys have no extension, and without one the iOS player opens only a response with a media type.
  if (await isMp4File(getObjectPath(directory, key))) response.setHeader('Content-Type', 'video/mp4');
  send(request, key, { root: getObjectPath(directory, ''), maxAge: '15m' }).pipe(response);
}

/** Serves the signed URLs of a LocalObjectStore with the same `directory`. */
export async function startObjectServer(directory: string, host: string, port: number): Promise<Server> {
  const secret = readSigningSecret(directory);
  const server = createServer({ requestTimeout: 0 }, (request, response) => {
    handleRequest(directory, secret, request, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
