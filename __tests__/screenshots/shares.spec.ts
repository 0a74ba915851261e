import { expect, signIn, test } from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createUnavailableShare } from '@/__tests__/support/shareFixtures';
import { createMember, publishPost } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';

test('an unavailable share', async ({ page, backend }) => {
  const photo = await readSeedPhoto('city-day-02');
  const sharer = await createMember(backend);
  await sharer.api.accounts.updateProfile({
    displayName: 'Mara Lind',
    accountType: 'artist',
    bio: '',
    website: '',
  });
  await publishPost(backend, sharer, { files: [photo], caption: 'On the way to the studio' });
  await preparePhone(page);
  await signIn(page, await createUnavailableShare(backend, sharer, photo));
  await expect(page.getByText('This post is no longer available')).toBeVisible();
  await captureScreen(page, 'timeline/unavailable-share');
});
