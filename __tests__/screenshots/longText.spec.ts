import { randomUUID } from 'node:crypto';
import { signIn, test } from '@/__tests__/support/browserTest';
import { createStop, saveEvent } from '@/__tests__/support/eventFixtures';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { sendMessage } from '@/dev/backend/conversations';
import { createMember, createUniqueHandle, publishPost } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';
import * as limits from '@/domain/limits';

const PHRASES = {
  long: 'Wolfeschlegelsteinhausenbergerdorff Überbelichtungswarnung 📷 ',
  'right-to-left': 'صور من المدينة القديمة عند الغروب، ',
};

for (const [name, phrase] of Object.entries(PHRASES)) {
  const createText = (length) => [...phrase.repeat(length)].slice(0, length).join('');

  test(`${name} text`, async ({ page, backend }) => {
    const handle = createUniqueHandle().padEnd(limits.MAX_HANDLE_LENGTH, 'w');
    const owner = await createMember(backend, { handle });
    const viewer = await createMember(backend);
    await owner.api.accounts.updateProfile({
      displayName: createText(limits.MAX_DISPLAY_NAME_LENGTH),
      accountType: 'photographer',
      bio: createText(limits.MAX_BIO_LENGTH),
      website: `example.com/${'portfolio/'.repeat(12)}`,
    });
    await viewer.api.follows.followAccount({ accountId: owner.id });
    await owner.api.follows.followAccount({ accountId: viewer.id });
    const { albumId } = await owner.api.albums.createAlbum({
      title: createText(limits.MAX_ALBUM_TITLE_LENGTH),
      audience: { privacy: 'public' },
    });
    const {
      mediaIds: [mediaId],
    } = await publishPost(backend, owner, {
      files: [await readSeedPhoto('city-day-02')],
      albumId,
      caption: createText(600),
    });
    await owner.api.engagement.addComment({ mediaId, commentId: randomUUID(), text: createText(200) });
    const { eventId } = await saveEvent(owner, {
      title: createText(limits.MAX_EVENT_TITLE_LENGTH),
      description: createText(300),
      stops: [createStop({ venue: createText(60) })],
    });
    await sendMessage(backend, owner, viewer, { text: createText(200) });
    await backend.runDueTasks();
    await preparePhone(page);
    await signIn(page, viewer);

    const paths = {
      timeline: '/',
      journal: `/journal/${handle}`,
      album: `/albums/${albumId}`,
      viewer: `/media/${mediaId}`,
      comments: `/comments/${mediaId}`,
      fans: '/fans',
      events: '/events',
      event: `/events/${eventId}`,
      activity: '/activity',
      inbox: '/messages',
      conversation: `/messages/${owner.id}`,
    };
    for (const [screenName, path] of Object.entries(paths)) {
      await page.goto(path);
      await page.getByText(phrase.slice(0, 10)).filter({ visible: true }).first().waitFor();
      await captureScreen(page, `${name}/${screenName}`);
    }
    await page.goto(paths.event);
    await page.getByText(/^Milan · /).evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `${name}/event-scrolled`);
  });
}
