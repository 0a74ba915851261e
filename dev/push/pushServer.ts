import { once } from 'node:events';
import { createServer } from 'node:http';
import { RecordingPushSender } from './RecordingPushSender';

/** Answers GET /<token> with every payload that has been sent to that token. */
export async function startPushServer(stateDirectory: string, host: string, port: number): Promise<void> {
  const sender = new RecordingPushSender(stateDirectory);
  const server = createServer((request, response) => {
    sender.readPayloads(request.url?.slice(1) ?? '').then(
      (payloads) =>
        response
          .writeHead(200, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/json' })
          .end(JSON.stringify(payloads)),
      (error: Error) => response.destroy(error),
    );
  });
  await once(server.listen(port, host), 'listening');
}
