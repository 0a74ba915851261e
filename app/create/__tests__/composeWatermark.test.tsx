import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPickedFiles, OWN_ACCOUNT } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { ComposeScreen } from '@/app/create/ComposeScreen';
import { OwnAccountContext } from '@/hooks/accounts/useOwnAccount';

test.each([
  ['starts from a default of on', { defaultWatermark: true }, false, '@ana_b'],
  ['starts from a default of off', { defaultWatermark: false }, false, null],
  ['can be turned off for one post', { defaultWatermark: true }, true, null],
  [
    'falls back to the handle for blank text',
    { defaultWatermark: true, watermarkText: ' ' },
    false,
    '@ana_b',
  ],
  ['uses the account’s text on one line', { watermarkText: '© Ana\nB' }, true, '© Ana B'],
])('the watermark %s', async (_, settings, shouldToggle, expectedText) => {
  const account = { ...OWN_ACCOUNT, settings: { ...OWN_ACCOUNT.settings, ...settings } };
  const { session } = await renderWithProviders(
    (props) => (
      <OwnAccountContext value={account}>
        <ComposeScreen {...props} />
      </OwnAccountContext>
    ),
    { prepareSession: ({ draftStore }) => draftStore.addFiles(createPickedFiles(1)) },
  );

  if (shouldToggle) fireEvent.press(screen.getByRole('switch', { name: 'Watermark' }));
  fireEvent.press(screen.getByRole('button', { name: 'Post 1 photo' }));

  await waitFor(() => expect(screen.queryByText('New post')).toBeNull());
  expect([...session.uploadStore.state.getState().posts.values()]).toMatchObject([
    { watermarkText: expectedText },
  ]);
});
