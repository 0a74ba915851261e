import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { CountBadge } from '@/components/ui/CountBadge';

test.each([
  [9, '9'],
  [10, '9+'],
])('shows a count of %i as "%s"', async (count, expectedText) => {
  await renderWithProviders(() => <CountBadge count={count} />);

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});
