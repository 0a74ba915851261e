import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createMediaView } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { MediaTile } from '@/components/media/MediaTile';

function renderTile(width) {
  return renderWithProviders(
    () => (
      <MediaTile media={createMediaView('photo')} width={width} height={width * 0.75} onPress={jest.fn()} />
    ),
    {
      procedures: { 'media.getFileUrl': ({ key }) => ({ key, url: 'https://store.example/renewed' }) },
    },
  );
}

function getImage() {
  return screen.UNSAFE_getByType(Image);
}

test.each([
  [130, 'media/photo/thumbnail'],
  [390, 'media/photo/timeline'],
])('a tile of %d points loads %s', async (width, expectedKey) => {
  await renderTile(width);

  expect(getImage().props.source.cacheKey).toBe(expectedKey);
});

test('renews a URL that fails, under the same cache key', async () => {
  await renderTile(130);

  fireEvent(getImage(), 'error');

  await waitFor(() =>
    expect(getImage().props.source).toEqual({
      uri: 'https://store.example/renewed',
      cacheKey: 'media/photo/thumbnail',
    }),
  );
});
