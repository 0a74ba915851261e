import { useKeepAwake } from 'expo-keep-awake';
import { createPickedFiles } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { UploadWakeLock } from '@/components/uploads/UploadWakeLock';
import { createAudience } from '@/domain/visibility/audience';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test.each([
  [false, true],
  [true, false],
])(
  'with a queued item and isPaused %s, keeping the screen awake is %s',
  async (isPaused, isExpectedAwake) => {
    useKeepAwake.mockClear();
    await renderWithProviders(UploadWakeLock, {
      prepareSession: async ({ draftStore, uploadStore }) => {
        await draftStore.addFiles(createPickedFiles(1));
        await draftStore.postDraft(createAudience('public'));
        await uploadStore.setPaused(isPaused);
      },
    });

    expect(useKeepAwake.mock.calls.length > 0).toBe(isExpectedAwake);
  },
);
