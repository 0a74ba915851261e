/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { device, resetRecorders } from '@/__tests__/support/fakeRecorders';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { CaptureScreen } from '@/app/create/CaptureScreen';
import { deviceVideoRecorder } from '@/services/implementations/deviceVideoRecorder';

jest.mock('expo-camera', () => jest.requireActual('@/__tests__/support/fakeRecorders').expoCameraMock);
jest.mock('expo-audio', () => jest.requireActual('@/__tests__/support/fakeRecorders').expoAudioMock);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const RECORDING_MODES = [
  ['Video', 'video'],
  ['Audio', 'audio'],
];

let context;

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceSeconds(0);
}

async function selectMode(modeName) {
  await pressControl(modeName, 'tab');
  for (const frame of screen.queryAllByTestId('fitted-frame'))
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

async function renderCapture(modeName) {
  context = await renderWithProviders(CaptureScreen, {
    services: createFakeServices({ videoRecorder: deviceVideoRecorder }),
    otherRouteNames: ['Compose', 'Editor'],
  });
  await selectMode(modeName);
}

async function startRecording(modeName) {
  await renderCapture(modeName);
  await pressControl(`Record ${modeName.toLowerCase()}`);
}

function changeAppState(state) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

function readOutcome() {
  const items = context.session.draftStore.state.getState().items;
  return {
    routeName: context.navigation.getCurrentRoute().name,
    items: items.map(({ kind, durationSec }) => [kind, durationSec && Math.floor(durationSec)]),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  resetRecorders();
});
afterEach(() => jest.useRealTimers());

describe.each(RECORDING_MODES)('%s', (modeName, kind) => {
  test('stops at 10:00 and offers the clip for posting', async () => {
    await startRecording(modeName);
    await advanceSeconds(599);
    expect(screen.getByText('09:59 / 10:00')).toBeTruthy();

    await advanceSeconds(1);

    expect(readOutcome()).toEqual({ routeName: 'Compose', items: [[kind, 600]] });
  });

  test('keeps the clip when the app goes to the background', async () => {
    await startRecording(modeName);
    await advanceSeconds(5);

    await changeAppState('background');
    await advanceSeconds(0.5);

    expect(readOutcome()).toEqual({ routeName: 'Compose', items: [[kind, 5]] });
  });

  test('keeps the clip when storage runs out', async () => {
    await startRecording(modeName);
    await advanceSeconds(5);

    context.services.fileStore.getFreeByteCount.mockResolvedValue(50_000_000);
    await advanceSeconds(2);

    expect(readOutcome()).toEqual({ routeName: 'Compose', items: [[kind, 6]] });
  });

  test('keeps the screen awake', async () => {
    await startRecording(modeName);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('is blocked by a refused microphone', async () => {
    device.refusedPermissions = ['microphone'];
    await renderCapture(modeName);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
  });
});

test('records 1080p H.264 with the camera’s own limit of 600 seconds', async () => {
  await startRecording('Video');

  expect([device.camera.props, device.recordingOptions]).toMatchObject([
    { mode: 'video', videoQuality: '1080p' },
    { maxDuration: 600, codec: 'avc1' },
  ]);
});

test('a stop that comes before the camera has started still ends the recording', async () => {
  device.startDelayMs = 700;
  await startRecording('Video');

  await pressControl('Stop recording');
  await advanceSeconds(1);

  expect(readOutcome().routeName).toBe('Compose');
});

test('Back during a recording keeps the clip', async () => {
  await startRecording('Video');
  await advanceSeconds(3);

  act(() => context.navigation.goBack());
  await advanceSeconds(0);

  expect(readOutcome()).toEqual({ routeName: 'Compose', items: [['video', 3]] });
});

test('a call that pauses the audio recorder keeps the clip', async () => {
  await startRecording('Audio');
  await advanceSeconds(4);

  device.audioRecorder.status.isRecording = false;
  await advanceSeconds(0.5);

  expect(readOutcome()).toEqual({ routeName: 'Compose', items: [['audio', 4]] });
});

test('shows the sound level', async () => {
  await startRecording('Audio');
  await advanceSeconds(1);

  expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 80 });
});

test('takes a photo to the editor although the microphone is refused', async () => {
  device.refusedPermissions = ['microphone'];
  await renderCapture('Photo');

  await pressControl('Take photo');

  expect(readOutcome()).toEqual({ routeName: 'Editor', items: [['photo', null]] });
});

test('unblocks a mode when the user returns from Settings', async () => {
  device.refusedPermissions = ['microphone'];
  await renderCapture('Audio');

  device.refusedPermissions = [];
  await changeAppState('active');

  expect(screen.getByRole('button', { name: 'Record audio' })).toBeTruthy();
});

test.each([
  [3, ['Timer, off']],
  [10, ['Timer, off', 'Timer, 3 seconds']],
])('takes the photo after a countdown of %d seconds', async (timerSec, buttonNames) => {
  await renderCapture('Photo');
  for (const name of buttonNames) await pressControl(name);
  await pressControl('Take photo');

  await advanceSeconds(timerSec - 0.1);
  const shotCountBefore = device.shotCount;
  await advanceSeconds(0.1);

  expect([shotCountBefore, device.shotCount]).toEqual([0, 1]);
});

test('cancelling the countdown takes no photo', async () => {
  await renderCapture('Photo');
  await pressControl('Timer, off');
  await pressControl('Take photo');

  await pressControl('Cancel');
  await advanceSeconds(5);

  expect(device.shotCount).toBe(0);
});

test.each([
  ['Photo', 'Use the front camera', { facing: 'front' }],
  ['Photo', 'Flash, off', { flash: 'on', enableTorch: false }],
  ['Video', 'Flash, off', { flash: 'off', enableTorch: true }],
])('in %s mode, "%s" sets %p', async (modeName, buttonName, expectedProps) => {
  await renderCapture(modeName);

  await pressControl(buttonName);

  expect(device.camera.props).toMatchObject(expectedProps);
});

test('a pinch zooms the camera', async () => {
  await renderCapture('Photo');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('camera-pinch'), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, scale: 4 },
      { state: State.END, scale: 4 },
    ]),
  );

  expect(device.camera.props.zoom).toBeCloseTo(0.3);
});
