import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { DevInstance } from '../instance';
import type { StreamAction } from '@/domain/live/broadcasts';
import { runFfmpeg } from '@/functions/src/rendering/runFfmpeg';
import type { LiveGateway } from '@/functions/src/services/interfaces/LiveGateway';

/** A longer gap between two frames is a dropped connection, which the recording skips. */
const MAX_FRAME_DURATION_SEC = 2;

/** Keeps the relay's state in files, which the relay and the functions' processes share. */
export class RelayLiveGateway implements LiveGateway {
  constructor(private readonly instance: DevInstance) {}

  getStreamUrl(broadcastId: string, action: StreamAction): string {
    return `http://${this.instance.host}:${this.instance.ports.liveRelay}/${broadcastId}/${action}`;
  }

  isControlToken(): boolean {
    return false;
  }

  disconnectViewer(broadcastId: string, connectionId: string): Promise<void> {
    return rm(this.getPath(broadcastId, 'connections', connectionId), { force: true });
  }

  closeStream(broadcastId: string): Promise<void> {
    return rm(this.getPath(broadcastId, 'connections'), { recursive: true, force: true });
  }

  async getRecording(broadcastId: string, outputDirectory: string): Promise<string[]> {
    const frameDirectory = this.getPath(broadcastId, 'frames');
    const frameNames = existsSync(frameDirectory) ? (await readdir(frameDirectory)).sort() : [];
    if (frameNames.length === 0) return [];
    const timesMs = frameNames.map((name) => parseInt(name, 10));
    const entries = timesMs.map((timeMs, index) => {
      const durationSec = Math.min(
        MAX_FRAME_DURATION_SEC,
        ((timesMs[index + 1] ?? timeMs + 100) - timeMs) / 1000,
      );
      return `file ${timeMs}.jpg\nduration ${durationSec}\n`;
    });
    const listPath = path.join(frameDirectory, '..', 'frames.txt');
    await writeFile(listPath, entries.join('').replaceAll('file ', 'file frames/'));
    const outputPath = path.join(outputDirectory, 'span.mp4');
    await runFfmpeg('ffmpeg', [
      '-f',
      'concat',
      '-i',
      listPath,
      '-vsync',
      'vfr',
      '-c:v',
      'mjpeg',
      '-q:v',
      '3',
      outputPath,
    ]);
    return [outputPath];
  }

  deleteRecording(broadcastId: string): Promise<void> {
    return rm(this.getPath(broadcastId), { recursive: true, force: true });
  }

  addConnection(broadcastId: string, connectionId: string): Promise<void> {
    return this.writeEntry(this.getPath(broadcastId, 'connections', connectionId), '');
  }

  hasConnection(broadcastId: string, connectionId: string): boolean {
    return existsSync(this.getPath(broadcastId, 'connections', connectionId));
  }

  recordFrame(broadcastId: string, jpeg: Buffer, timeMs: number): Promise<void> {
    return this.writeEntry(this.getPath(broadcastId, 'frames', `${timeMs}.jpg`), jpeg);
  }

  private async writeEntry(filePath: string, content: Buffer | string): Promise<void> {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }

  private getPath(...segments: string[]): string {
    return path.join(this.instance.stateDirectory, 'live', ...segments);
  }
}
