import type { ComponentType } from 'react';
import { AudioMode } from './AudioMode';
import { PhotoMode } from './PhotoMode';
import { VideoMode } from './VideoMode';
import type { CaptureModeProps } from './captureTypes';
import { BoothMode } from '@/components/booth/BoothMode';
import { LiveMode } from '@/components/live/LiveMode';
import type { CapturePermission } from '@/services/capture/capturePermissions';
import { pickAudioFiles } from '@/services/library/pickAudioFiles';
import type { PickedFile } from '@/services/library/pickPhotos';

export interface CaptureMode {
  label: string;
  /** `Content` is mounted once these are granted. It renders `CaptureLayout`, or at least `modeBar`. */
  permissions: CapturePermission[];
  Content: ComponentType<CaptureModeProps>;
  /** Replaces the photo library behind the shortcut. */
  pickFiles?: () => Promise<PickedFile[]>;
}

/** In the order of the mode bar. */
export const CAPTURE_MODES: [CaptureMode, ...CaptureMode[]] = [
  { label: 'Photo', permissions: ['camera'], Content: PhotoMode },
  { label: 'Video', permissions: ['camera', 'microphone'], Content: VideoMode },
  { label: 'Audio', permissions: ['microphone'], Content: AudioMode, pickFiles: pickAudioFiles },
  { label: 'Booth', permissions: ['camera'], Content: BoothMode },
  { label: 'Live', permissions: ['camera', 'microphone'], Content: LiveMode },
];
