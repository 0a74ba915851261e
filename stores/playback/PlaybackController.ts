import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';
import type { SignedFile } from '@/domain/media/mediaViews';
import type { MediaStore } from '@/services/interfaces/MediaStore';

const TIME_UPDATE_INTERVAL_SEC = 0.1;

interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  /** What the user asked for. It stays true while the player buffers or reloads. */
  shouldPlay: boolean;
  positionSec: number;
}

/** Drives the player of one file. It starts by itself, and renews an expired URL at the same position. */
export class PlaybackController {
  readonly state: StoreApi<PlaybackState> = createStore<PlaybackState>(() => ({
    status: 'loading',
    shouldPlay: true,
    positionSec: 0,
  }));
  private url: string;
  /** False from the start of a load until the position has been restored. */
  private isLoaded = false;
  private hasEnded = false;
  private isAttached = false;

  constructor(
    readonly player: VideoPlayer,
    private readonly file: SignedFile,
    private readonly mediaStore: MediaStore,
  ) {
    this.url = file.url;
  }

  /** Returns a function that detaches. The player must not be used after that, since it has been released. */
  attach(): () => void {
    const { player } = this;
    this.isAttached = true;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (this.isLoaded) this.state.setState({ positionSec: currentTime });
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        // The system pauses for a call and in the background.
        if (this.isLoaded && player.status === 'readyToPlay') this.state.setState({ shouldPlay: isPlaying });
      }),
      player.addListener('playToEnd', () => {
        this.hasEnded = true;
        this.setPlaying(false);
      }),
    ];
    this.handleStatus(player.status);
    return () => {
      this.isAttached = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  setPlaying(shouldPlay: boolean): void {
    if (shouldPlay && this.hasEnded) this.seekTo(0);
    this.state.setState({ shouldPlay });
    if (!this.isLoaded) return;
    if (shouldPlay) this.player.play();
    else this.player.pause();
  }

  setMuted(isMuted: boolean): void {
    this.player.muted = isMuted;
  }

  seekTo(positionSec: number): void {
    this.hasEnded = false;
    this.state.setState({ positionSec });
    if (this.isLoaded) this.player.currentTime = positionSec;
  }

  /** Loads the file from a fresh URL. Unless `isRetry`, the URL that has just failed is not tried again. */
  async reloadFile({ isRetry }: { isRetry: boolean }): Promise<void> {
    this.isLoaded = false;
    this.state.setState({ status: 'loading' });
    try {
      const url = await this.mediaStore.getUrl(this.file.key);
      if (!this.isAttached) return;
      if (url === this.url && !isRetry) return this.state.setState({ status: 'failed' });
      this.url = url;
      await this.player.replaceAsync(url);
    } catch {
      this.state.setState({ status: 'failed' });
    }
  }

  private handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') return void this.reloadFile({ isRetry: false });
    if (status === 'idle') return;
    this.state.setState({ status: status === 'readyToPlay' ? 'ready' : 'loading' });
    if (status !== 'readyToPlay' || this.isLoaded) return;

    this.isLoaded = true;
    const { positionSec, shouldPlay } = this.state.getState();
    if (positionSec > 0) this.seekTo(positionSec);
    this.setPlaying(shouldPlay);
  }
}
