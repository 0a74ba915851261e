import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LiveService, PublisherProps, StreamProps } from '@/services/interfaces/LiveService';
import { useStreamTransport, type StreamConnection } from '@/services/live/useStreamTransport';

const FRAME_INTERVAL_MS = 120;

async function sendRequest(url: string, init: RequestInit): Promise<string> {
  const response = await fetch(url, { method: 'POST', ...init });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  return response.text();
}

/** Calls `transferFrame` with the connection's URL until it fails or the connection is aborted. */
async function relayFrames(
  { access: { url, token }, signal, onConnect }: StreamConnection,
  transferFrame: (frameUrl: string) => Promise<unknown>,
): Promise<void> {
  const frameUrl = `${url}/${await sendRequest(url, { headers: { Authorization: `Bearer ${token}` } })}`;
  await transferFrame(frameUrl);
  onConnect();
  while (!signal.aborted)
    await Promise.all([
      transferFrame(frameUrl),
      new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS)),
    ]);
}

function Publisher(props: PublisherProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useStreamTransport(props, (connection) =>
    relayFrames(connection, async (frameUrl) => {
      const picture = await cameraRef.current?.takePictureAsync({
        base64: true,
        quality: 0.5,
        imageType: 'jpg',
        shutterSound: false,
      });
      if (!picture?.base64) throw new Error('the camera returned no picture');
      // A browser returns a data URL, and a phone the bare encoding.
      await sendRequest(frameUrl, { body: picture.base64.replace(/^data:.*,/, '') });
    }),
  );
  return (
    <CameraView
      ref={cameraRef}
      facing={props.facing}
      animateShutter={false}
      onMountError={props.onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Player(props: StreamProps): ReactNode {
  const [frame, setFrame] = useState<string | null>(null);
  useStreamTransport(props, (connection) =>
    relayFrames(connection, async (frameUrl) => setFrame(await sendRequest(frameUrl, {}))),
  );
  return (
    frame !== null && (
      <Image
        testID="live-frame"
        accessibilityLabel="Live picture"
        source={{ uri: `data:image/jpeg;base64,${frame}` }}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Sends still frames through the dev relay. It carries no sound. */
export const relayLiveService: LiveService = { Publisher, Player };
