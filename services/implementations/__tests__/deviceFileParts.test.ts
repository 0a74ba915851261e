import { File, Paths } from 'expo-file-system';
import { deviceFileUploader } from '@/services/implementations/deviceFileUploader';

test('a part is sent from a temporary file that holds only its range', async () => {
  const file = new File(Paths.cache, 'video.mp4');
  file.write('0123456789');
  let part, sentText;
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function () {
    [part, sentText] = [this, await this.text()];
    return { status: 200, body: '' };
  });

  await deviceFileUploader.putFile(file.uri, 'https://store.example/part', {
    onProgress: jest.fn(),
    range: { offset: 4, byteCount: 3 },
  });

  expect([sentText, part.exists, file.exists]).toEqual(['456', false, true]);
});
