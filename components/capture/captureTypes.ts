import type { ReactNode } from 'react';
import type { PickedFile } from '@/services/library/pickPhotos';

/** They last from one mode to the next. */
export interface CaptureSettings {
  facing: 'back' | 'front';
  isFlashOn: boolean;
  timerSec: 0 | 3 | 10;
}

/** What the Capture screen gives to the current mode. */
export interface CaptureModeProps {
  settings: CaptureSettings;
  onSettingsChange: (change: Partial<CaptureSettings>) => void;
  onCapture: (file: PickedFile) => void;
  /** True while the last capture is being stored. */
  isSaving: boolean;
  libraryButton: ReactNode;
  modeBar: ReactNode;
}
