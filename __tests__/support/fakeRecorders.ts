import { Component } from 'react';

/** The state of the stand-ins for the native camera and audio recorder. `resetRecorders` starts each test. */
export const device = {};

export function resetRecorders() {
  Object.assign(device, {
    refusedPermissions: [],
    camera: null,
    recordingOptions: null,
    startDelayMs: 0,
    shotCount: 0,
    audioRecorder: createAudioRecorder(),
  });
}

/** Like the native view, it stops at `maxDuration` and ignores a stop until it has started. */
class CameraView extends Component {
  componentDidMount() {
    device.camera = this;
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    device.shotCount += 1;
    return { uri: `file:///cache/shot-${device.shotCount}.jpg`, width: 3024, height: 4032 };
  }

  recordAsync(options) {
    device.recordingOptions = options;
    return new Promise((resolve) => {
      setTimeout(() => {
        this.finishRecording = () => resolve({ uri: 'file:///cache/clip.mov' });
        setTimeout(this.finishRecording, options.maxDuration * 1000);
      }, device.startDelayMs);
    });
  }

  stopRecording() {
    this.finishRecording?.();
  }

  render() {
    return null;
  }
}

function createAudioRecorder() {
  let reportStatus;
  const recorder = {
    status: { canRecord: false, isRecording: false, metering: -11 },
    getStatus: () => recorder.status,
    addListener(_, listener) {
      reportStatus = listener;
      return { remove: () => (reportStatus = undefined) };
    },
    prepareToRecordAsync: async () => void (recorder.status.canRecord = true),
    record({ forDuration }) {
      recorder.status.isRecording = true;
      setTimeout(recorder.stop, forDuration * 1000);
    },
    async stop() {
      Object.assign(recorder.status, { canRecord: false, isRecording: false });
      reportStatus?.({ isFinished: true, url: 'file:///cache/clip.m4a' });
    },
  };
  return recorder;
}

function createPermissionReader(permission) {
  return async () => ({ granted: !device.refusedPermissions.includes(permission) });
}

export const expoCameraMock = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: createPermissionReader('camera'),
    requestCameraPermissionsAsync: createPermissionReader('camera'),
    getMicrophonePermissionsAsync: createPermissionReader('microphone'),
    requestMicrophonePermissionsAsync: createPermissionReader('microphone'),
  },
};

export const expoAudioMock = {
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: async () => undefined,
  useAudioRecorder: () => device.audioRecorder,
};
