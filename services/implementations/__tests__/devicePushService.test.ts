import * as Notifications from 'expo-notifications';
import { devicePushService } from '@/services/implementations/devicePushService';

jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: () => ({
    notification: {
      request: { content: { title: 'Dayroll', body: 'Hi', data: { link: 'dayroll://activity' } } },
    },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { token: 'apns-token', platform: 'ios' }],
  [false, null],
])('with the permission granted %s, register returns %j', async (granted, expectedToken) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await devicePushService.register()).toEqual(expectedToken);
});

test('getToken never asks for the permission', async () => {
  expect([await devicePushService.getToken(), Notifications.requestPermissionsAsync.mock.calls]).toEqual([
    null,
    [],
  ]);
});

test('onOpen delivers the notification that launched the app', () => {
  const handlePayload = jest.fn();

  devicePushService.onOpen(handlePayload);

  expect(handlePayload.mock.calls).toEqual([[{ title: 'Dayroll', body: 'Hi', link: 'dayroll://activity' }]]);
});
