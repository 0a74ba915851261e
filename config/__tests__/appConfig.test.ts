import { readAppConfig } from '@/config/appConfig';

test('names every missing variable', () => {
  expect(readAppConfig).toThrow(/EXPO_PUBLIC_API_URL is not set.*EXPO_PUBLIC_FIREBASE_APP_ID is not set/);
});
