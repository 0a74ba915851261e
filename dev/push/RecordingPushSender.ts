import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';
import type { PushSender } from '@/functions/src/services/interfaces/PushSender';

/** Appends each payload to a file for its token. The push server forwards them to the app's fake. */
export class RecordingPushSender implements PushSender {
  constructor(private readonly stateDirectory: string) {}

  async send({ token }: DeviceToken, payload: PushPayload): Promise<void> {
    const logPath = this.getLogPath(token);
    await mkdir(path.dirname(logPath), { recursive: true });
    await appendFile(logPath, `${JSON.stringify(payload)}\n`);
  }

  async readPayloads(token: string): Promise<PushPayload[]> {
    const logPath = this.getLogPath(token);
    const lines = existsSync(logPath) ? (await readFile(logPath, 'utf8')).split('\n').slice(0, -1) : [];
    return lines.map((line) => JSON.parse(line) as PushPayload);
  }

  private getLogPath(token: string): string {
    return path.join(this.stateDirectory, 'pushes', `${encodeURIComponent(token)}.jsonl`);
  }
}
