import { deviceVideoPosterReader } from '../deviceVideoPosterReader';

/** Like the iOS player, it gets its item on the main queue, after `replaceAsync` has resolved. */
function mockCreateVideoPlayer() {
  let currentSource, emitSourceChange;
  return {
    addListener: (_, listener) => (emitSourceChange = listener),
    async replaceAsync(source) {
      setImmediate(() => {
        currentSource = source;
        emitSourceChange({ source });
      });
    },
    generateThumbnailsAsync: async () => (currentSource ? [`first frame of ${currentSource}`] : []),
    release: jest.fn(),
  };
}

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockCreateVideoPlayer() }));

test('the poster is read once the player has its item', async () => {
  expect(await deviceVideoPosterReader.readPoster('file:///clip.mov')).toBe(
    'first frame of file:///clip.mov',
  );
});
