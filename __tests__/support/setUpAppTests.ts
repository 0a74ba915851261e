import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { useConnectivityStore } from '@/stores/connectivityStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-video', () => jest.requireActual('./fakeVideoPlayer').expoVideoMock);
// The icon font loads asynchronously, which would update components after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// Jest has no layout, so FlashList is given a window and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

setUpTests();
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  await AsyncStorage.clear();
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
});
