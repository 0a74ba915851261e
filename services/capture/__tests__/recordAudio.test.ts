import { recordAudio } from '../recordAudio';
import { device, resetRecorders } from '@/__tests__/support/fakeRecorders';

jest.mock('expo-audio', () => jest.requireActual('@/__tests__/support/fakeRecorders').expoAudioMock);

test('the signal finishes the file while no timer runs, as in the background on Android', async () => {
  jest.useFakeTimers();
  resetRecorders();
  const controller = new AbortController();
  const uriPromise = recordAudio(
    device.audioRecorder,
    { maxDurationSec: 600, stopSignal: controller.signal },
    jest.fn(),
  );
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(device.audioRecorder.status.isRecording).toBe(false);
  expect(await uriPromise).toBe('file:///cache/clip.m4a');
});
