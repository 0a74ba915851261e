import { createMediaView } from '@/__tests__/support/fixtures';
import { mergePendingItems } from '@/lib/journal/mergePendingItems';

const TODAY = '2030-01-02';

const createPending = (postId, selectionIndex) => ({ id: postId + selectionIndex, postId, selectionIndex });

function createReady(postId, selectionIndex, journalDate = TODAY) {
  return createMediaView(postId + selectionIndex, { postId, journalDate, ownerDetails: { selectionIndex } });
}

const listMergedIds = (pendingItems, media) =>
  mergePendingItems(pendingItems, media, TODAY).map(({ id }) => id);

test('a ready item keeps its position among the pending items of its post', () => {
  const media = [createReady('b', 1), createReady('a', 0)];

  expect(listMergedIds([createPending('b', 0), createPending('b', 2)], media)).toEqual([
    'b0',
    'b1',
    'b2',
    'a0',
  ]);
});

test('an item that is both pending and ready appears once, as ready', () => {
  const media = [createReady('a', 0)];

  expect(mergePendingItems([createPending('a', 0)], media, TODAY)).toEqual(media);
});

test('a ready item of an earlier day stays under that day', () => {
  expect(listMergedIds([createPending('a', 1)], [createReady('a', 0, '2030-01-01')])).toEqual(['a1', 'a0']);
});
