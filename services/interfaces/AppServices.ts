import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileUploader } from './FileUploader';
import type { LiveService } from './LiveService';
import type { LocalFileStore } from './LocalFileStore';
import type { LocationService } from './LocationService';
import type { MediaSaver } from './MediaSaver';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushService } from './PushService';
import type { VideoPosterReader } from './VideoPosterReader';
import type { VideoRecorder } from './VideoRecorder';

export interface BackendServices {
  auth: Auth;
  firestore: Firestore;
  apiUrl: string;
}

export interface DeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  fileStore: LocalFileStore;
  fileUploader: FileUploader;
  locationService: LocationService;
  mediaSaver: MediaSaver;
  networkMonitor: NetworkMonitor;
  pushService: PushService;
  videoPosterReader: VideoPosterReader;
  videoRecorder: VideoRecorder;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends BackendServices, DeviceServices {
  liveService: LiveService;
}
