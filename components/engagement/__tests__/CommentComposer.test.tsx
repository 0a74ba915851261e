import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CommentComposer } from '../CommentComposer';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';

async function sendFailingComment() {
  const addComment = jest.fn().mockRejectedValueOnce({ code: 'INTERNAL_SERVER_ERROR' });
  await renderWithProviders(() => <CommentComposer mediaId="media-1" />, {
    procedures: { 'engagement.addComment': addComment },
  });
  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Lovely light ');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return { addComment, retryButton: await screen.findByRole('button', { name: 'Retry' }) };
}

test('a comment that fails keeps its text', async () => {
  await sendFailingComment();

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Lovely light ');
});

test('Retry sends the comment with the same id', async () => {
  const { addComment, retryButton } = await sendFailingComment();

  fireEvent.press(retryButton);
  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));

  const [[firstInput], [secondInput]] = addComment.mock.calls;
  expect(secondInput).toEqual({ mediaId: 'media-1', commentId: firstInput.commentId, text: 'Lovely light' });
});
