import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { createMember } from '@/dev/backend/members';

const REYKJAVIK_ID = '3413829';

test('acceptance 08: a model in a city is found by type and city, and gains one fan', async ({
  page,
  backend,
}) => {
  const model = await createMember(backend);
  await model.api.accounts.updateProfile({
    displayName: model.handle,
    accountType: 'model',
    bio: '',
    website: '',
    cityId: REYKJAVIK_ID,
  });
  await signIn(page, await createMember(backend));
  await openTab(page, 'Search');

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Model' }).click();
  await getField(page, 'City').fill('reykjavik');
  await getButton(page, 'Reykjavík, Iceland').click();
  await getButton(page, 'Show accounts').click();
  const result = page.getByTestId('search-result').filter({ hasText: model.handle });
  await expect(result).toContainText('Reykjavík · 0 fans');
  await getButton(page, `Become a fan of ${model.handle}`).click();

  await expect(result).toContainText('Reykjavík · 1 fan');
  await expect.poll(async () => (await model.api.accounts.getOwnAccount()).profile.followerCount).toBe(1);
});

test('a search without results offers to clear the filters', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await openTab(page, 'Search');
  await getField(page, 'Name, handle or keyword').fill('qqqq');
  await expect(page.getByText('No accounts match')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(page.getByTestId('search-result').first()).toBeVisible();
});

test('an account type chip narrows the results', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await openTab(page, 'Search');
  const results = page.getByTestId('search-result');
  await expect(results.filter({ hasText: '@ridgeline' })).toBeVisible();

  await getButton(page, 'Model').click();

  await expect(results.filter({ hasText: '@mara_v' })).toBeVisible();
  await expect(results.filter({ hasText: '@ridgeline' })).toHaveCount(0);
});
