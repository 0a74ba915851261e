import { act } from '@testing-library/react-native';
import { createPickedFiles } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { UploadsScreen } from '@/app/uploads/UploadsScreen';
import { LocalImage } from '@/components/media/LocalImage';
import { createAudience } from '@/domain/visibility/audience';

// Every row renders one LocalImage, so its calls count the rows' renders.
jest.mock('@/components/media/LocalImage', () => ({ LocalImage: jest.fn(() => null) }));

test('a progress event re-renders one row', async () => {
  const { session } = await renderWithProviders(UploadsScreen, {
    prepareSession: async ({ draftStore }) => {
      await draftStore.addFiles(createPickedFiles(50));
      await draftStore.postDraft(createAudience('public'));
    },
  });
  const { id } = session.uploadStore.listItems()[0];
  LocalImage.mockClear();

  act(() => session.uploadStore.setSentByteCount(id, 500));

  expect(LocalImage.mock.calls.map(([props]) => props.media.id)).toEqual([id]);
});
