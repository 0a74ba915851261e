import { hash, timingSafeEqual } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { StreamAction } from '@/domain/live/broadcasts';
import type { LiveGateway } from '@/functions/src/services/interfaces/LiveGateway';

const CONTROL_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 600_000;
const NOT_FOUND = 404;

const pathSchema = z.object({ source: z.object({ id: z.string() }).nullable() });
const recordingSchema = z.object({ segments: z.array(z.object({ start: z.string() })) });
const spansSchema = z.array(z.object({ start: z.string(), duration: z.number() }));

/** The URLs have no trailing slash. */
export interface MediaServerConfig {
  streamUrl: string;
  controlUrl: string;
  playbackUrl: string;
  controlToken: string;
}

/** Uses MediaMTX's control API and its playback server. */
export class MediaMtxLiveGateway implements LiveGateway {
  constructor(private readonly config: MediaServerConfig) {}

  getStreamUrl(broadcastId: string, action: StreamAction): string {
    return `${this.config.streamUrl}/${broadcastId}/${action === 'publish' ? 'whip' : 'whep'}`;
  }

  isControlToken(token: string): boolean {
    return timingSafeEqual(
      hash('sha256', token, 'buffer'),
      hash('sha256', this.config.controlToken, 'buffer'),
    );
  }

  async disconnectViewer(_broadcastId: string, connectionId: string): Promise<void> {
    await this.callControlApi('POST', `webrtcsessions/kick/${connectionId}`);
  }

  /** The server drops a stream's readers with its publisher. */
  async closeStream(broadcastId: string): Promise<void> {
    const source = pathSchema
      .nullable()
      .parse(await this.callControlApi('GET', `paths/get/${broadcastId}`))?.source;
    if (source) await this.callControlApi('POST', `webrtcsessions/kick/${source.id}`);
  }

  async getRecording(broadcastId: string, outputDirectory: string): Promise<string[]> {
    if ((await this.listSegmentStarts(broadcastId)).length === 0) return [];
    const { playbackUrl } = this.config;
    const listResponse = await this.sendRequest('GET', `${playbackUrl}/list?path=${broadcastId}`);
    const spanPaths: string[] = [];
    for (const { start, duration } of spansSchema.parse((await listResponse?.json()) ?? [])) {
      const query = new URLSearchParams({
        path: broadcastId,
        start,
        duration: String(duration),
        format: 'mp4',
      });
      const response = await this.sendRequest('GET', `${playbackUrl}/get?${query}`, DOWNLOAD_TIMEOUT_MS);
      if (!response?.body) continue;
      const spanPath = path.join(outputDirectory, `span-${spanPaths.length}.mp4`);
      await writeFile(spanPath, response.body as unknown as AsyncIterable<Uint8Array>);
      spanPaths.push(spanPath);
    }
    return spanPaths;
  }

  async deleteRecording(broadcastId: string): Promise<void> {
    for (const start of await this.listSegmentStarts(broadcastId))
      await this.callControlApi(
        'DELETE',
        `recordings/deletesegment?${new URLSearchParams({ path: broadcastId, start })}`,
      );
  }

  private async listSegmentStarts(broadcastId: string): Promise<string[]> {
    const recording = recordingSchema
      .nullable()
      .parse(await this.callControlApi('GET', `recordings/get/${broadcastId}`));
    return recording?.segments.map(({ start }) => start) ?? [];
  }

  private async callControlApi(method: string, resource: string): Promise<unknown> {
    const text = await (await this.sendRequest(method, `${this.config.controlUrl}/v3/${resource}`))?.text();
    return text ? JSON.parse(text) : null;
  }

  /** Returns null if the resource does not exist. */
  private async sendRequest(
    method: string,
    url: string,
    timeoutMs = CONTROL_TIMEOUT_MS,
  ): Promise<Response | null> {
    const headers = { Authorization: `Bearer ${this.config.controlToken}` };
    const response = await fetch(url, { method, headers, signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) return response;
    const body = await response.text();
    if (response.status === NOT_FOUND) return null;
    throw new Error(`${method} ${url} returned status ${response.status}: ${body}`);
  }
}
