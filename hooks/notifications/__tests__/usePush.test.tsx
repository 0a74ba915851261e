import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { useDisablePush } from '../usePush';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';

function DisablePushButton() {
  return <Button title="Disable" onPress={useDisablePush()} />;
}

test('disabling push invalidates the token although the token request never settles', async () => {
  jest.useFakeTimers();
  const pushService = { getToken: () => new Promise(() => undefined), unregister: jest.fn() };
  await renderWithProviders(DisablePushButton, { services: createFakeServices({ pushService }) });

  fireEvent.press(screen.getByText('Disable'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(pushService.unregister).toHaveBeenCalledTimes(1);
});
