import type { StreamAction } from '@/domain/live/broadcasts';

/** Controls the media server. A stream has its broadcast's id, and every method succeeds if its target is gone. */
export interface LiveGateway {
  getStreamUrl(broadcastId: string, action: StreamAction): string;
  /** The media server asks the authorisation hook about this gateway's own requests too. */
  isControlToken(token: string): boolean;
  /** `connectionId` is the id that the media server gave the authorisation hook. */
  disconnectViewer(broadcastId: string, connectionId: string): Promise<void>;
  closeStream(broadcastId: string): Promise<void>;
  /** Writes one MP4 file for each uninterrupted span, and returns their paths in order. */
  getRecording(broadcastId: string, outputDirectory: string): Promise<string[]>;
  deleteRecording(broadcastId: string): Promise<void>;
}
