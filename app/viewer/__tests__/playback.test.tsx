import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { videoPlayers } from '@/__tests__/support/fakeVideoPlayer';
import { createMediaView, OWN_ACCOUNT } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { ViewerScreen } from '@/app/viewer/ViewerScreen';

const VIDEO = createMediaView('clip', { kind: 'video', durationSec: 100 });
const RENEWED_URL = 'https://store.example/renewed';

async function renderPlayingVideo(procedures = {}) {
  const { session } = await renderWithProviders(ViewerScreen, {
    params: { owner: OWN_ACCOUNT.profile, filter: { ownerId: OWN_ACCOUNT.profile.id }, mediaId: 'clip' },
    procedures: {
      'media.listMedia': () => ({ items: [VIDEO], nextCursor: null }),
      'media.getFileUrl': ({ key }) => ({ key, url: RENEWED_URL }),
      ...procedures,
    },
  });
  await screen.findByRole('button', { name: 'Pause' });
  const player = videoPlayers.at(-1);
  const emitEvent = (eventName, payload) => act(async () => player.emit(eventName, payload));
  await emitEvent('statusChange', { status: 'readyToPlay' });
  await emitEvent('timeUpdate', { currentTime: 42 });
  return { session, player, emitEvent };
}

test('plays the display rendition and shows the position', async () => {
  const { player } = await renderPlayingVideo();

  expect([player.source, player.playing]).toEqual(['https://store.example/clip/display', true]);
  expect(screen.getByText('0:42 / 1:40')).toBeTruthy();
});

test('mutes', async () => {
  const { player } = await renderPlayingVideo();

  fireEvent.press(screen.getByRole('button', { name: 'Mute' }));

  expect(player.muted).toBe(true);
});

test('seeks with the scrubber', async () => {
  const { player } = await renderPlayingVideo();

  fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.currentTime).toBe(47);
});

test('starts from the beginning after the end', async () => {
  const { player, emitEvent } = await renderPlayingVideo();
  player.currentTime = 100;
  await emitEvent('playToEnd');

  fireEvent.press(screen.getByRole('button', { name: 'Play' }));

  expect([player.currentTime, player.playing]).toEqual([0, true]);
});

test('renews an expired URL and continues at the same position', async () => {
  const { player, emitEvent } = await renderPlayingVideo();

  await emitEvent('statusChange', { status: 'error' });
  await waitFor(() => expect(player.source).toBe(RENEWED_URL));
  await emitEvent('statusChange', { status: 'readyToPlay' });

  expect([player.currentTime, player.playing]).toEqual([42, true]);
});

test('offers Retry when a URL that has not expired fails', async () => {
  const { emitEvent } = await renderPlayingVideo({ 'media.getFileUrl': () => VIDEO.renditions.display });

  await emitEvent('statusChange', { status: 'error' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
});

test('keeps its player when a refetch signs a new URL', async () => {
  let requestCount = 0;
  function listMedia() {
    requestCount += 1;
    const display = { ...VIDEO.renditions.display, url: `https://store.example/${requestCount}` };
    return {
      items: [{ ...VIDEO, caption: `Fetch ${requestCount}`, renditions: { ...VIDEO.renditions, display } }],
      nextCursor: null,
    };
  }
  const { session, player } = await renderPlayingVideo({ 'media.listMedia': listMedia });

  await act(() => session.queryClient.invalidateQueries(session.trpc.media.pathFilter()));

  await screen.findByText(/Fetch 2/);
  expect(videoPlayers.at(-1)).toBe(player);
});
