import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { ToastHost } from '../ToastHost';
import { showToast } from '@/stores/toastStore';

test('a toast moves up by the height of the keyboard', () => {
  showToast({ message: 'The comment was not sent.' });
  render(<ToastHost />);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(screen.UNSAFE_getByProps({ role: 'status' }).props.style).toContainEqual({ bottom: 384 });
});

test('a toast leaves the screen reachable for VoiceOver', () => {
  showToast({ message: 'Link copied' });

  render(<ToastHost />);

  expect(screen.toJSON().props.accessibilityContainerViewIsModal).toBe(false);
});
