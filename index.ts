import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { createElement } from 'react';
import { App } from '@/app/App';
import { readAppConfig } from '@/config/appConfig';
import { createDeviceServices } from '@/services/implementations/createDeviceServices';
import { webRtcLiveService } from '@/services/implementations/webRtcLiveService';
import type { AppServices } from '@/services/interfaces/AppServices';

const config = readAppConfig();
const firebaseApp = initializeApp(config.firebase);

const services: AppServices = {
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  firestore: getFirestore(firebaseApp),
  apiUrl: config.apiUrl,
  liveService: webRtcLiveService,
  ...createDeviceServices(),
};

registerRootComponent(() => createElement(App, { services }));
