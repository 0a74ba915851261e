import { fireEvent, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { LiveComments } from '@/components/live/LiveComments';
import { addLiveComment } from '@/services/live/liveComments';

jest.mock('@/hooks/queries/useListenerQuery', () => ({ useListenerQuery: () => ({ data: [] }) }));
jest.mock('@/services/live/liveComments', () => ({
  addLiveComment: jest.fn(),
  createLiveCommentQueries: () => ({}),
}));

test('a comment that the rules refuse for the rate limit says when to try again', async () => {
  const userMessage = 'That’s too many comments for now. Try again in 20 minutes.';
  addLiveComment.mockRejectedValue(new FirebaseError('permission-denied', 'denied'));
  await renderWithProviders(() => <LiveComments broadcastId="show" />, {
    procedures: {
      'live.checkCommentLimit': () => Promise.reject({ code: 'TOO_MANY_REQUESTS', userMessage }),
    },
  });

  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText(userMessage)).toBeOnTheScreen();
});
