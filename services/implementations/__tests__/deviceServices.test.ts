import { Directory, File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { deviceFileStore } from '@/services/implementations/deviceFileStore';
import { deviceFileUploader } from '@/services/implementations/deviceFileUploader';
import { deviceLocationService } from '@/services/implementations/deviceLocationService';
import { deviceMediaSaver } from '@/services/implementations/deviceMediaSaver';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 38.7, longitude: -9.1 } }),
  reverseGeocodeAsync: jest.fn(),
}));

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.write('12345');
  return file;
}

afterEach(() => jest.clearAllMocks());

test('importing moves a file from the cache to the document directory', async () => {
  const { uri } = createCachedFile('picked.heic');

  const byteCount = await deviceFileStore.importFile(uri, 'id.heic');

  expect([byteCount, new File(uri).exists]).toEqual([5, false]);
  expect(deviceFileStore.getFileUri('id.heic')).toBe(new File(Paths.document, 'uploads', 'id.heic').uri);
});

test('importing copies the file of a content provider', async () => {
  const copyFile = jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(async (file) => file.write('123'));

  const byteCount = await deviceFileStore.importFile('content://media/picker/1', 'id.dng');

  expect([byteCount, copyFile.mock.contexts[0].uri]).toEqual([3, 'content://media/picker/1']);
});

test('a deleted file has no URI', async () => {
  await deviceFileStore.importFile(createCachedFile('picked.jpg').uri, 'id.jpg');

  await deviceFileStore.deleteFile('id.jpg');

  expect(deviceFileStore.getFileUri('id.jpg')).toBeNull();
});

test('an upload is a PUT from disk that reports the bytes sent', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options.onProgress({ bytesSent: 3, totalBytes: 5 });
    return { status: 200, body: '' };
  });
  const onProgress = jest.fn();

  await deviceFileUploader.putFile(createCachedFile('upload.jpg').uri, 'https://store.example/key', {
    onProgress,
  });

  expect(upload).toHaveBeenCalledWith(
    'https://store.example/key',
    expect.objectContaining({ httpMethod: 'PUT', uploadType: 0 }),
  );
  expect(onProgress).toHaveBeenCalledWith(3);
});

test('saving asks for write access only, and adds the download to the library', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  const download = createCachedFile('original.jpg');
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(download);

  await deviceMediaSaver.saveToLibrary('https://store.example/key', 'original.jpg');

  expect([requestPermissionsAsync.mock.calls, Asset.create.mock.calls]).toEqual([[[true]], [[download.uri]]]);
});

test('a download that breaks off leaves no partial file', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, destination) => {
    destination.write('123');
    throw new Error('connection reset');
  });

  await expect(deviceMediaSaver.saveToLibrary('https://store.example/key', 'clip.mp4')).rejects.toThrow(
    'connection reset',
  );

  expect(new File(Paths.cache, 'clip.mp4').exists).toBe(false);
});

test('saving reports a refused permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceMediaSaver.saveToLibrary('https://store.example/key', 'original.jpg')).toBe('refused');
});

test('saving to a chosen directory leaves the file there and not in the cache', async () => {
  const directory = new Directory(Paths.document, 'chosen');
  directory.create();
  const download = createCachedFile('voice.m4a');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(download);

  await (await deviceMediaSaver.chooseDirectory()).saveFile('https://store.example/key', 'voice.m4a');

  expect([new File(directory, 'voice.m4a').exists, download.exists]).toEqual([true, false]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s means no directory', async (code) => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

  expect(await deviceMediaSaver.chooseDirectory()).toBeNull();
});

test('the location is the city, without the street', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.reverseGeocodeAsync.mockResolvedValue([{ street: 'Rua Augusta', city: 'Lisbon' }]);

  expect(await deviceLocationService.getCurrentCity()).toEqual({ status: 'granted', cityName: 'Lisbon' });
});

test('the location is blank when geocoding fails', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.reverseGeocodeAsync.mockRejectedValue(new Error('offline'));

  expect(await deviceLocationService.getCurrentCity()).toEqual({ status: 'granted', cityName: '' });
});
