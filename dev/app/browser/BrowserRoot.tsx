import { browserLocalPersistence } from 'firebase/auth';
import { use, type ReactElement } from 'react';
import { relayLiveService } from '../relayLiveService';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserFileStore } from './BrowserFileStore';
import { browserFileUploader } from './browserFileUploader';
import { browserLocationService } from './browserLocationService';
import { browserMediaSaver } from './browserMediaSaver';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserVideoPosterReader } from './browserVideoPosterReader';
import { browserVideoRecorder } from './browserVideoRecorder';
import { App } from '@/app/App';
import { getDevAddresses } from '@/dev/addresses';
import { connectToEmulators } from '@/dev/app/connectToEmulators';
import { createFakePushService } from '@/dev/app/createFakePushService';
import type { AppServices } from '@/services/interfaces/AppServices';

async function createBrowserServices(): Promise<AppServices> {
  const addresses = getDevAddresses(location.hostname, Number(location.port));
  return {
    ...connectToEmulators(addresses, browserLocalPersistence),
    DateTimePicker: BrowserDateTimePicker,
    liveService: relayLiveService,
    fileStore: await BrowserFileStore.open(),
    fileUploader: browserFileUploader,
    locationService: browserLocationService,
    mediaSaver: browserMediaSaver,
    networkMonitor: browserNetworkMonitor,
    pushService: createFakePushService(addresses),
    videoPosterReader: browserVideoPosterReader,
    videoRecorder: browserVideoRecorder,
  };
}

const PHONE_STYLES = [
  // A phone draws no focus outline or scroll bar, grows a multiline input, and drags no image under a finger.
  'input, textarea, [tabindex="-1"] { outline: none }',
  '* { scrollbar-width: none }',
  'textarea { field-sizing: content }',
  'img { -webkit-user-drag: none; user-select: none }',
  // A covered screen keeps its layout on a phone. Without a size, its list would mount every row.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
];
document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES.join('\n')}</style>`);

const servicesPromise = createBrowserServices();

export default function BrowserRoot(): ReactElement {
  return <App services={use(servicesPromise)} />;
}
