import { expect, getButton, openTab, signIn, test } from '../support/browserTest';
import { endBroadcast, submitBroadcast, openBroadcastSetup, sendLiveComment } from '../support/eventSteps';
import { createMember } from '@/dev/backend/members';

test('a broadcast reaches a fan with a comment, refuses an outsider and is saved as a video', async ({
  page,
  secondPage,
  backend,
}) => {
  const [host, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: host.id });
  await Promise.all([signIn(page, host), signIn(secondPage, follower)]);
  await openBroadcastSetup(page, 'In the studio');
  await submitBroadcast(page);

  await test.step('the fan sees a moving picture and comments', async () => {
    await expect.poll(() => follower.api.live.listLiveBroadcasts()).toHaveLength(1);
    await openTab(secondPage, 'Events');
    await openTab(secondPage, 'Timeline');
    await getButton(secondPage, /is live: In the studio/).click();
    const frame = secondPage.getByTestId('live-frame').locator('img').last();
    await expect(frame).not.toHaveAttribute('src', await frame.getAttribute('src'));
    await sendLiveComment(secondPage, 'Which blue is that?');
    await expect(page.getByText('Which blue is that?')).toBeVisible();
    await expect(page.getByRole('status', { name: '1 viewer' })).toBeVisible();
  });

  await test.step('a short drop resumes', async () => {
    await page.route('**/publish/*', (route) => route.abort());
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await page.unroute('**/publish/*');
    await expect(page.getByText('Reconnecting…')).toBeHidden();
  });

  await test.step('outside the audience, the same member is disconnected and the link is refused', async () => {
    await follower.api.follows.unfollowAccount({ accountId: host.id });
    await expect(secondPage.getByText('No longer available')).toBeVisible();
    await secondPage.reload();
    await expect(secondPage.getByText('No longer available')).toBeVisible();
  });

  await test.step('the saved video plays', async () => {
    await endBroadcast(page);
    await getButton(page, 'Save as a video post').click();
    await expect(page.getByText('Broadcast saved')).toBeVisible();
    await expect
      .poll(async () => (await host.api.media.listMedia({ ownerId: host.id })).items)
      .toHaveLength(1);
    await getButton(page, 'Done').click();
    await openTab(page, 'Journal');
    await page.getByTestId('media-tile').click();
    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.5);
  });
});
