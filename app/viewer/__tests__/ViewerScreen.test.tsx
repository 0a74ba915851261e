import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createMediaView, OWN_ACCOUNT } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { ViewerScreen } from '@/app/viewer/ViewerScreen';

// The safe area mock's frame is 320 × 640, so a 4:3 photo is 320 × 240 and the centre is (160, 320).

async function renderViewer(size = {}) {
  const items = ['first', 'second'].map((id) => createMediaView(id, size));
  const result = await renderWithProviders(ViewerScreen, {
    params: { owner: OWN_ACCOUNT.profile, filter: { ownerId: OWN_ACCOUNT.profile.id }, mediaId: 'first' },
    procedures: { 'media.listMedia': () => ({ items, nextCursor: null }) },
  });
  await screen.findByText('1 of 2');
  return result;
}

function fireGesture(testId, event, startEvent = {}) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  );
}

function firePinch(scale, focalX = 160) {
  return fireGesture('viewer-pinch', { scale, focalX, focalY: 320 }, { scale: 1, focalX, focalY: 320 });
}

function firePan(event) {
  return fireGesture(
    'viewer-pan',
    { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...event },
    { translationX: 0, translationY: 0 },
  );
}

function expectTransform(translateX, translateY, scale) {
  return waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('viewer-media')).transform).toEqual([
      { translateX },
      { translateY },
      { scale },
    ]),
  );
}

test('a pinch keeps its focal point still', async () => {
  await renderViewer();
  await firePinch(2, 260);

  await expectTransform(-100, 0, 2);
});

test.each([
  [9, 5],
  [0.2, 1],
])('a pinch by %d stops at %d×', async (scale, expectedZoom) => {
  await renderViewer();
  await firePinch(scale);

  await expectTransform(0, 0, expectedZoom);
});

test('a slow drag pans a zoomed portrait photo', async () => {
  await renderViewer({ width: 1000, height: 2000 });
  await firePinch(3);
  await firePan({ translationY: 300 });

  await expectTransform(0, 300, 3);
});

test('a fling closes the viewer over a zoomed portrait photo', async () => {
  const { navigation } = await renderViewer({ width: 1000, height: 2000 });
  await firePinch(3);
  await firePan({ translationY: 300, velocityY: 1500 });

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
});

test('a swipe up closes the viewer', async () => {
  const { navigation } = await renderViewer();
  await firePan({ translationY: -200 });

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
});

test('a swipe to the left shows the next item', async () => {
  await renderViewer();
  await firePan({ translationX: -150 });

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});
