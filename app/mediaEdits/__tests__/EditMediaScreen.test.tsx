import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMediaView } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { EditMediaScreen } from '@/app/mediaEdits/EditMediaScreen';
import { createAudience } from '@/domain/visibility/audience';

function renderEditor(updateSelection) {
  const items = ['public', 'private'].map((privacy) =>
    createMediaView(privacy, {
      caption: privacy,
      ownerDetails: { album: null, audience: createAudience(privacy) },
    }),
  );
  return renderWithProviders(EditMediaScreen, {
    params: { items },
    procedures: { 'mediaEdits.updateSelection': updateSelection },
  });
}

test('sends only the changed field for items that differ', async () => {
  const updateSelection = jest.fn(() => ({ status: 'updated' }));
  await renderEditor(updateSelection);
  fireEvent.changeText(screen.getByLabelText('Alt text'), 'A pier');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByText('Edit 2 items')).toBeNull());
  expect(updateSelection).toHaveBeenCalledWith({
    mediaIds: ['public', 'private'],
    changes: { altText: 'A pier' },
  });
});

test('keeps the input and offers Retry when saving fails', async () => {
  await renderEditor(() => Promise.reject({ code: 'INTERNAL_SERVER_ERROR' }));
  fireEvent.changeText(screen.getByLabelText('Caption'), 'New caption');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('New caption');
});
