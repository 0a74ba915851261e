import { act, screen } from '@testing-library/react-native';
import { MemberNavigator } from '../MemberNavigator';
import { LINKING } from '../linking';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import { renderNavigator } from '@/__tests__/support/renderWithProviders';

jest.mock('expo-camera', () => jest.requireActual('@/__tests__/support/fakeRecorders').expoCameraMock);
jest.mock('expo-audio', () => jest.requireActual('@/__tests__/support/fakeRecorders').expoAudioMock);
jest.mock('expo-linking', () => ({ getLinkingURL: () => null }));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('@/app/tabs/TimelineScreen', () => ({ TimelineScreen: () => null }));
jest.mock('@/app/messages/ConversationScreen', () => ({ ConversationScreen: () => null }));

const MESSAGE_PAYLOAD = { title: 'Dayroll', body: 'Ana sent you a message', link: 'dayroll://messages/ana' };

/** Like the device's service, `onOpen` delivers the notification that launched the app while it subscribes. */
async function renderApp({ launchPayload } = {}) {
  const pushService = {
    getToken: async () => null,
    onReceive: jest.fn(() => jest.fn()),
    onOpen(handlePayload) {
      if (launchPayload) handlePayload(launchPayload);
      return jest.fn();
    },
  };
  const { navigation } = await renderNavigator(<MemberNavigator />, {
    containerProps: { linking: LINKING },
    services: createFakeServices({ pushService }),
  });
  const [handleReceive] = pushService.onReceive.mock.lastCall;
  return { navigation, receivePush: (payload) => act(async () => handleReceive(payload)) };
}

test('a notification that launches the app opens its link', async () => {
  const { navigation } = await renderApp({ launchPayload: MESSAGE_PAYLOAD });

  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Conversation', params: { accountId: 'ana' } },
  ]);
});

test('a push that arrives in the foreground shows a toast', async () => {
  const { receivePush } = await renderApp();

  await receivePush(MESSAGE_PAYLOAD);

  expect(screen.getByText('Ana sent you a message')).toBeTruthy();
});

test('a push for the open conversation shows no toast', async () => {
  const { navigation, receivePush } = await renderApp();
  act(() => navigation.navigate('Conversation', { accountId: 'ana' }));

  await receivePush(MESSAGE_PAYLOAD);

  expect(screen.queryByText('Ana sent you a message')).toBeNull();
});
