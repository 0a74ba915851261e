import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import { createPickedFiles } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { ComposeScreen } from '@/app/create/ComposeScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(() => launchImageLibraryAsync.mockReset());

function renderDraft(options = {}) {
  return renderWithProviders(ComposeScreen, {
    prepareSession: (session) => session.draftStore.addFiles(createPickedFiles(1)),
    ...options,
  });
}

function createAsset(fileName, uri = `file:///cache/${fileName}`) {
  return { uri, fileName, type: 'image', width: 4, height: 3 };
}

test('asks the picker for unaltered files, in order and without a count limit', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [createAsset('a.heic')] });
  await renderDraft();

  fireEvent.press(screen.getByRole('button', { name: 'Add more' }));

  await screen.findByRole('button', { name: 'Post 2 photos' });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: 'current',
      shouldDownloadFromNetwork: true,
      orderedSelection: true,
      selectionLimit: 0,
    }),
  );
});

test('reports too little free space before it opens the picker', async () => {
  const { services } = await renderDraft();
  services.fileStore.getFreeByteCount.mockResolvedValue(5_000_000);

  fireEvent.press(screen.getByRole('button', { name: 'Add more' }));

  await screen.findByText('Your phone is almost full. Free up at least 100 MB, then try again.');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('leaves out a photo over 50 MB and keeps the others', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      createAsset('big.jpg', 'file:///big?bytes=50000001'),
      createAsset('fits.jpg', 'file:///fits?bytes=50000000'),
    ],
  });
  await renderDraft();

  fireEvent.press(screen.getByRole('button', { name: 'Add more' }));

  await screen.findByText(/big\.jpg: This photo is larger than 50 MB\./);
  expect(screen.getByRole('button', { name: 'Post 2 photos' })).toBeOnTheScreen();
});

test('queues the post with the default audience and a hidden, auto-filled location', async () => {
  const { session } = await renderDraft();
  await screen.findByText('Lisbon');

  fireEvent.press(screen.getByRole('button', { name: 'Post 1 photo' }));

  await waitFor(() => expect(screen.queryByText('New post')).toBeNull());
  const [post] = session.uploadStore.state.getState().posts.values();
  expect(post.details).toMatchObject({
    locationName: 'Lisbon',
    isLocationShown: false,
    audience: { privacy: 'friends' },
  });
});

test('shows the location once Show location is turned on in its sheet', async () => {
  const { session } = await renderDraft();
  fireEvent.press(await screen.findByRole('button', { name: 'Location, Lisbon' }));

  fireEvent.press(screen.getByRole('switch', { name: 'Show location' }));

  await screen.findByText('Shown on the post');
  expect(session.draftStore.state.getState().details.isLocationShown).toBe(true);
});

test('offers Open Settings when the location permission is refused', async () => {
  await renderDraft({
    services: createFakeServices({
      locationService: { getCurrentCity: async () => ({ status: 'refused' }) },
    }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Location, None' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('keeps the draft when its caption is over the limit', async () => {
  const { session } = await renderDraft();
  fireEvent.changeText(screen.getByLabelText('Caption'), 'x'.repeat(2201));

  fireEvent.press(screen.getByRole('button', { name: 'Post 1 photo' }));

  await screen.findByText('A caption can have up to 2,200 characters.');
  expect(session.draftStore.state.getState().details.caption).toHaveLength(2201);
});
