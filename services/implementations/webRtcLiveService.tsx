import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCRtpSender, RTCView } from 'react-native-webrtc';
import { resetAudioSession, routeAudioToSpeaker } from './liveAudioSession';
import type { LiveService, PublisherProps, StreamProps } from '@/services/interfaces/LiveService';
import { runPeerConnection, selectRecordableCodecs } from '@/services/live/signalling';
import { useStreamTransport } from '@/services/live/useStreamTransport';

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
const FACING_MODES = { front: 'user', back: 'environment' };

function useCameraStream({ facing, isMuted, onCameraError }: PublisherProps): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const [initialFacing] = useState(facing);
  const reportError = useEffectEvent(onCameraError);

  useEffect(() => {
    const streamPromise = mediaDevices
      .getUserMedia({ audio: true, video: { ...VIDEO_CONSTRAINTS, facingMode: FACING_MODES[initialFacing] } })
      .catch(() => {
        reportError();
        return null;
      });
    void streamPromise.then(setStream);
    return () => void streamPromise.then((openStream) => openStream?.release());
  }, [initialFacing]);

  // The track keeps its identity, so a flip needs no new connection.
  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    if (track && track.getSettings().facingMode !== FACING_MODES[facing])
      track
        .applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode: FACING_MODES[facing] })
        .catch(() => reportError());
  }, [stream, facing]);

  useEffect(() => {
    for (const track of stream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }, [stream, isMuted]);

  return stream;
}

function Publisher(props: PublisherProps): ReactNode {
  const stream = useCameraStream(props);
  useEffect(() => resetAudioSession, []);
  useStreamTransport({ ...props, access: stream && props.access }, async (connection) => {
    const peer = new RTCPeerConnection();
    for (const track of stream?.getTracks() ?? []) {
      const transceiver = peer.addTransceiver(track, { direction: 'sendonly' });
      if (track.kind === 'video')
        transceiver.setCodecPreferences(selectRecordableCodecs(RTCRtpSender.getCapabilities('video').codecs));
    }
    await runPeerConnection(peer, connection);
  });
  return (
    stream && (
      <RTCView
        streamURL={stream.toURL()}
        mirror={props.facing === 'front'}
        objectFit="cover"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

function Player(props: StreamProps): ReactNode {
  const [streamUrl, setStreamUrl] = useState<string | null>(null);
  useEffect(() => resetAudioSession, []);
  function handleConnect(): void {
    routeAudioToSpeaker();
    props.onConnect();
  }
  useStreamTransport({ ...props, onConnect: handleConnect }, async (connection) => {
    const peer = new RTCPeerConnection();
    for (const kind of ['video', 'audio'] as const) peer.addTransceiver(kind, { direction: 'recvonly' });
    // A remote audio track plays by itself.
    peer.addEventListener(
      'track',
      ({ track, streams }) =>
        track?.kind === 'video' && setStreamUrl((streams[0] ?? new MediaStream([track])).toURL()),
    );
    await runPeerConnection(peer, connection).finally(() => setStreamUrl(null));
  });
  return (
    streamUrl !== null && <RTCView streamURL={streamUrl} objectFit="cover" style={StyleSheet.absoluteFill} />
  );
}

/** Publishes by WHIP and plays by WHEP. */
export const webRtcLiveService: LiveService = { Publisher, Player };
