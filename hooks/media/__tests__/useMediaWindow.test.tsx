import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createMediaView } from '@/__tests__/support/fixtures';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { useMediaListQuery } from '@/hooks/media/useMediaQueries';
import { useMediaWindow } from '@/hooks/media/useMediaWindow';
import { isLoadedMedia } from '@/lib/media/pageEviction';

const FILTER = { ownerId: 'owner' };
const PAGE_COUNT = 20;
const listNumbers = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Loads a list of one item a page, whose ids are 0 to 19, with its last page in view. */
async function renderLongList({ canEvict = true } = {}) {
  const list = { serverIds: listNumbers(0, PAGE_COUNT - 1) };
  function Probe() {
    const [visiblePageIndex, setVisiblePageIndex] = useState(PAGE_COUNT - 1);
    const mediaQuery = useMediaListQuery(FILTER);
    const entries = useMediaWindow({ filter: FILTER, mediaQuery, visiblePageIndex, canEvict });
    Object.assign(list, {
      mediaQuery,
      setVisiblePageIndex,
      ids: entries.map(({ id }) => Number(id)),
      loadedIds: entries.filter(isLoadedMedia).map(({ id }) => Number(id)),
    });
    return null;
  }
  function listMedia({ cursor }) {
    const id = list.serverIds.find((serverId) => serverId > Number(cursor ?? -1));
    return { items: [createMediaView(String(id))], nextCursor: id === PAGE_COUNT - 1 ? null : String(id) };
  }
  await renderWithProviders(Probe, { procedures: { 'media.listMedia': listMedia } });
  for (let count = 1; count <= PAGE_COUNT; count += 1) {
    await waitFor(() => expect(list.ids).toHaveLength(count));
    await act(async () => list.mediaQuery.loadNextPage());
  }
  return list;
}

test('keeps only the first pages and those near the visible one loaded', async () => {
  const list = await renderLongList();

  await waitFor(() => expect(list.loadedIds).toEqual([0, 1, 2, ...listNumbers(11, 19)]));
  expect(list.ids).toEqual(listNumbers(0, 19));
});

test('evicts nothing unless canEvict is set', async () => {
  expect((await renderLongList({ canEvict: false })).loadedIds).toEqual(listNumbers(0, 19));
});

test('loads evicted pages again as they come into view', async () => {
  const list = await renderLongList();

  await act(async () => list.setVisiblePageIndex(6));

  await waitFor(() => expect(list.loadedIds).toEqual([0, 1, 2, 4, 5, 6, 7, 8, 11, 12, 13, 14]));
});

test('refetches the list if an evicted page has changed', async () => {
  const list = await renderLongList();
  list.serverIds = list.serverIds.filter((id) => id !== 6);

  await act(async () => list.setVisiblePageIndex(6));

  await waitFor(() => expect(list.ids).toEqual(list.serverIds));
});
