import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileStore } from './deviceFileStore';
import { deviceFileUploader } from './deviceFileUploader';
import { deviceLocationService } from './deviceLocationService';
import { deviceMediaSaver } from './deviceMediaSaver';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { devicePushService } from './devicePushService';
import { deviceVideoPosterReader } from './deviceVideoPosterReader';
import { deviceVideoRecorder } from './deviceVideoRecorder';
import type { DeviceServices } from '@/services/interfaces/AppServices';

export function createDeviceServices(): DeviceServices {
  return {
    DateTimePicker: DeviceDateTimePicker,
    fileStore: deviceFileStore,
    fileUploader: deviceFileUploader,
    locationService: deviceLocationService,
    mediaSaver: deviceMediaSaver,
    networkMonitor: deviceNetworkMonitor,
    pushService: devicePushService,
    videoPosterReader: deviceVideoPosterReader,
    videoRecorder: deviceVideoRecorder,
  };
}
