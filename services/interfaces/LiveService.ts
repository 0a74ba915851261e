import type { ComponentType } from 'react';
import type { StreamAccess } from '@/domain/live/broadcasts';

export interface StreamProps {
  /** Each new value opens one connection, and null closes it. */
  access: StreamAccess | null;
  onConnect: () => void;
  /** The connection failed to open or was lost. The caller retries with a new `access`. */
  onDisconnect: () => void;
}

export interface PublisherProps extends StreamProps {
  facing: 'front' | 'back';
  isMuted: boolean;
  onCameraError: () => void;
}

/** Both components fill their parent. */
export interface LiveService {
  /** Shows the camera, and sends it while `access` is set. */
  Publisher: ComponentType<PublisherProps>;
  Player: ComponentType<StreamProps>;
}
