import { Image } from 'expo-image';
import { decodePhoto } from '@/services/imaging/decodePhoto';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('@shopify/react-native-skia', () => ({
  Skia: { Data: { fromURI: jest.fn() }, Image: { MakeImageFromEncoded: () => ({}) } },
}));
jest.mock('expo-image-manipulator', () => {
  const createContext = (size) => ({
    resize: createContext,
    renderAsync: async () => ({ ...size, saveAsync: async () => ({}), release: jest.fn() }),
    release: jest.fn(),
  });
  return { ImageManipulator: { manipulate: createContext }, SaveFormat: {} };
});

test.each([
  [6000, { width: 6000, height: 4000 }],
  [6001, { width: 6000, height: 3999 }],
])('a photo of %i × 4000 px is edited at %j', async (width, expectedSize) => {
  Image.loadAsync.mockResolvedValue({ width, height: 4000, release: jest.fn() });

  expect((await decodePhoto('file:///photo.jpg', 1000, 'jpeg')).size).toEqual(expectedSize);
});
