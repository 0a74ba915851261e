import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { connectToEmulators } from './connectToEmulators';
import { relayLiveService } from './relayLiveService';
import { App } from '@/app/App';
import { getDevAddresses } from '@/dev/addresses';
import { createFakePushService } from '@/dev/app/createFakePushService';
import { createDeviceServices } from '@/services/implementations/createDeviceServices';
import type { AppServices } from '@/services/interfaces/AppServices';

const [host = '', port] = (Constants.expoConfig?.hostUri ?? '').split(':');
const addresses = getDevAddresses(host, Number(port));

const services: AppServices = {
  ...connectToEmulators(addresses, getReactNativePersistence(AsyncStorage)),
  ...createDeviceServices(),
  liveService: relayLiveService,
  pushService: createFakePushService(addresses),
};

export default function PhoneRoot(): ReactElement {
  return <App services={services} />;
}
