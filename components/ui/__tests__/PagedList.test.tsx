import { act, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { PagedList } from '@/components/ui/PagedList';
import { useTimelineQuery } from '@/hooks/timeline/useTimelineQuery';

function PostIdList() {
  const query = useTimelineQuery();
  return (
    <PagedList pagedQuery={query} rows={query.items} renderItem={({ item }) => <Text>{item.id}</Text>} />
  );
}

test('a pull to refresh shows new items', async () => {
  const items = [{ id: 'older' }];
  await renderWithProviders(PostIdList, {
    procedures: { 'timeline.listPosts': () => ({ items, nextCursor: null }) },
  });
  await screen.findByText('older');
  items.unshift({ id: 'newer' });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('newer')).toBeTruthy();
});
