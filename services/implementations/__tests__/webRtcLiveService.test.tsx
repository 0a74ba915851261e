import { render, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { mediaDevices } from 'react-native-webrtc';
import { webRtcLiveService } from '../webRtcLiveService';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(() => ({ addTransceiver: jest.fn(), addEventListener: jest.fn() })),
  RTCView: 'RTCView',
}));
jest.mock('@/services/live/signalling', () => ({
  runPeerConnection: (_, { onConnect }) => new Promise(() => onConnect()),
}));

const { Publisher, Player } = webRtcLiveService;

async function renderPublisher() {
  const audioTrack = { enabled: true };
  const videoTrack = {
    getSettings: () => ({ facingMode: 'user' }),
    applyConstraints: jest.fn(async () => undefined),
  };
  const stream = {
    getAudioTracks: () => [audioTrack],
    getVideoTracks: () => [videoTrack],
    toURL: () => 'camera',
    release: jest.fn(),
  };
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  const createElement = (props = {}) => <Publisher access={null} facing="front" isMuted={false} {...props} />;
  const view = render(createElement());
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return {
    audioTrack,
    videoTrack,
    stream,
    unmount: view.unmount,
    setProps: (props) => view.rerender(createElement(props)),
  };
}

beforeEach(() => setAudioModeAsync.mockClear());

test('muting disables the audio track', async () => {
  const { audioTrack, setProps } = await renderPublisher();

  setProps({ isMuted: true });

  expect(audioTrack.enabled).toBe(false);
});

test('flipping turns the same track to the other camera', async () => {
  const { videoTrack, setProps } = await renderPublisher();

  setProps({ facing: 'back' });

  expect(videoTrack.applyConstraints.mock.calls).toMatchObject([[{ facingMode: 'environment' }]]);
});

test('leaving releases the camera', async () => {
  const { stream, unmount } = await renderPublisher();

  unmount();

  await waitFor(() => expect(stream.release).toHaveBeenCalledTimes(1));
});

test('on iOS, a connected player routes its audio to the speaker', () => {
  render(<Player access={{ url: 'https://live.example/whep', token: 'token' }} onConnect={jest.fn()} />);

  expect(setAudioModeAsync.mock.calls).toMatchObject([
    [{ allowsRecording: true, shouldRouteThroughEarpiece: false }],
  ]);
});

test.each([
  ['publisher', renderPublisher],
  ['player', () => render(<Player access={null} />)],
])('on iOS, leaving the %s returns the audio session to playback', async (_, renderComponent) => {
  const { unmount } = await renderComponent();

  unmount();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
});
