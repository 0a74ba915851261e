import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { useState } from 'react';

export interface CameraHandle {
  /** The preview's `ref`. */
  setView: (view: CameraView | null) => void;
  status: 'starting' | 'ready' | 'failed';
  setStatus: (status: CameraHandle['status']) => void;
  requireView: () => CameraView;
  takePhoto: () => Promise<CameraCapturedPicture>;
}

export function useCamera(): CameraHandle {
  const [view, setView] = useState<CameraView | null>(null);
  const [status, setStatus] = useState<CameraHandle['status']>('starting');

  function requireView(): CameraView {
    if (!view) throw new Error('the camera view is not mounted');
    return view;
  }

  return {
    setView,
    status,
    setStatus,
    requireView,
    takePhoto: () => requireView().takePictureAsync({ quality: 0.95, imageType: 'jpg' }),
  };
}
