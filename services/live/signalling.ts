import type { StreamConnection } from './useStreamTransport';

// WHIP and WHEP signalling. It imports no WebRTC implementation, so it runs on a phone and in a browser alike.

const CONNECT_TIMEOUT_MS = 15_000;
const ENDED_STATES = ['disconnected', 'failed', 'closed'];

/** The part of RTCPeerConnection that signalling uses. */
interface Peer {
  connectionState: string;
  createOffer(): Promise<{ sdp: string }>;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

/** The media server records H.264, and drops the picture of any other codec. */
export function selectRecordableCodecs<Codec extends { mimeType: string }>(codecs: Codec[]): Codec[] {
  return codecs.filter(({ mimeType }) => mimeType.toLowerCase() === 'video/h264');
}

/** The offer needs no ICE candidates: the server is reachable, and learns the client's address from its packets. */
async function negotiateSession(
  peer: Peer,
  { access: { url, token }, signal }: StreamConnection,
): Promise<void> {
  const { sdp } = await peer.createOffer();
  await peer.setLocalDescription({ type: 'offer', sdp });
  const headers = { 'Content-Type': 'application/sdp', Authorization: `Bearer ${token}` };
  const response = await fetch(url, { method: 'POST', headers, body: sdp, signal });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  await peer.setRemoteDescription({ type: 'answer', sdp: await response.text() });
}

/** Connects a peer whose transceivers are set up, and closes it when the connection ends or `signal` aborts. */
export async function runPeerConnection(peer: Peer, connection: StreamConnection): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`no connection within ${CONNECT_TIMEOUT_MS} ms`)),
        CONNECT_TIMEOUT_MS,
      );
      connection.signal.addEventListener('abort', () => resolve());
      peer.addEventListener('connectionstatechange', () => {
        if (ENDED_STATES.includes(peer.connectionState)) resolve();
        if (peer.connectionState !== 'connected') return;
        clearTimeout(timer);
        connection.onConnect();
      });
      negotiateSession(peer, connection).catch(reject);
    });
  } finally {
    clearTimeout(timer);
    peer.close();
  }
}
