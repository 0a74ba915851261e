import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { createJpegs } from '@/__tests__/support/images';
import { createMember, publishPost } from '@/dev/backend/members';

test('the calendar and the keyword filter narrow the journal and its viewer', async ({ page, backend }) => {
  const member = await createMember(backend);
  backend.setTime(new Date('2025-03-02T12:00:00Z'));
  await publishPost(backend, member, { files: await createJpegs(1) });
  backend.setTime(null);
  await publishPost(backend, member, { files: await createJpegs(2), keywords: ['Café'] });
  await page.clock.install({ time: new Date('2026-04-15T12:00:00Z') });
  await signIn(page, member);
  await openTab(page, 'Journal');
  const tiles = page.getByTestId('media-tile').filter({ visible: true });

  for (const name of ['Calendar', 'Previous year', 'Previous month', '2 March 2025'])
    await getButton(page, name).click();
  await expect(tiles).toHaveCount(1);

  await getButton(page, 'Back to today').click();
  await expect(tiles).toHaveCount(3);

  await getButton(page, 'Filter').click();
  await getField(page, 'Keyword').fill('CAFE');
  await getButton(page, 'Show posts').click();
  await expect(tiles).toHaveCount(2);
  await tiles.first().click();
  await expect(page.getByText('1 of 2')).toBeVisible();
});
