import { act, screen } from '@testing-library/react-native';
import { createPickedFiles } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { UploadsScreen } from '@/app/uploads/UploadsScreen';
import { LocalImage } from '@/components/media/LocalImage';
import { createAudience } from '@/domain/visibility/audience';

// Every row renders one LocalImage, so its calls count the rows' renders.
jest.mock('@/components/media/LocalImage', () => ({ LocalImage: jest.fn(() => null) }));

afterEach(() => jest.useRealTimers());

function renderQueue() {
  return renderWithProviders(UploadsScreen, {
    prepareSession: async ({ draftStore }) => {
      await draftStore.addFiles(createPickedFiles(50));
      await draftStore.postDraft(createAudience('public'));
    },
  });
}

test('a progress event re-renders one row', async () => {
  const { session } = await renderQueue();
  const { id } = session.uploadStore.listItems()[0];
  LocalImage.mockClear();

  act(() => session.uploadStore.setSentByteCount(id, 500));

  expect(LocalImage.mock.calls.map(([props]) => props.media.id)).toEqual([id]);
});

test('estimates the time left from the bytes that were sent', async () => {
  jest.useFakeTimers();
  const { session } = await renderQueue();
  const { id, byteCount } = session.uploadStore.listItems()[0];
  act(() => jest.advanceTimersByTime(2000));

  act(() => session.uploadStore.setSentByteCount(id, byteCount));
  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('About 2 minutes left. You can keep browsing.')).toBeOnTheScreen();
});
