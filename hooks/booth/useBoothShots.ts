import type { SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useState } from 'react';
import type { CameraHandle } from '@/hooks/capture/useCamera';
import { useCaptureTask, type CaptureTask } from '@/hooks/capture/useCaptureTask';
import { decodePhoto } from '@/services/imaging/decodePhoto';
import { loadDrawingFonts } from '@/services/imaging/loadDrawingFonts';

/** A shot of this size covers the largest frame after it has been cropped to it. */
const SHOT_EDGE = 2048;

interface BoothShots {
  task: CaptureTask;
  shots: SkImage[];
  /** Null until the first shot. */
  fonts: SkTypefaceFontProvider | null;
  /** The frame that the countdown is for. */
  currentIndex: number;
  /** Takes one timed shot for each frame. Stopping keeps the shots taken so far. */
  takeShots: (frameIndexes: number[]) => Promise<void>;
  clearShots: () => void;
}

export function useBoothShots(camera: CameraHandle, intervalSec: number): BoothShots {
  const task = useCaptureTask();
  const [shots, setShots] = useState<SkImage[]>([]);
  const [fonts, setFonts] = useState<SkTypefaceFontProvider | null>(null);
  const [currentIndex, setCurrentIndex] = useState(0);

  async function takeShots(frameIndexes: number[]): Promise<void> {
    await task.runTask(async ({ countDown }) => {
      for (const frameIndex of frameIndexes) {
        setCurrentIndex(frameIndex);
        if (!(await countDown(intervalSec))) return;
        const { image } = await decodePhoto((await camera.takePhoto()).uri, SHOT_EDGE, 'jpg');
        setFonts(await loadDrawingFonts());
        setShots((current) => [...current.slice(0, frameIndex), image, ...current.slice(frameIndex + 1)]);
      }
    });
  }

  return { task, shots, fonts, currentIndex, takeShots, clearShots: () => setShots([]) };
}
