import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import type { SeedHandle, SeedMembers } from './seedAccounts';
import { readSeedPhoto } from './seedPhotos';
import type { SeedPosts } from './seedPosts';
import type { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { sendMessage, updateReadState } from '@/dev/backend/conversations';
import { publishPost } from '@/dev/backend/members';

const REACTIONS: { postName: keyof SeedPosts; likers: SeedHandle[]; comments: [SeedHandle, string][] }[] = [
  {
    postName: 'skyline',
    likers: ['northlight', 'bluehour', 'mara_v', 'priya'],
    comments: [
      ['northlight', 'The red in the old town makes it. Which roof is this from?'],
      ['ridgeline', 'The cathedral tower. 328 steps, with the tripod.'],
      ['mara_v', 'That sky 😍'],
    ],
  },
  {
    postName: 'roofline',
    likers: ['ridgeline', 'bluehour', 'mara_v'],
    comments: [['mara_v', 'I want to shoot under this.']],
  },
  { postName: 'bridge', likers: ['ridgeline', 'tomas'], comments: [] },
];

async function seedReactions(
  backend: InProcessBackend,
  members: SeedMembers,
  posts: SeedPosts,
): Promise<void> {
  let minutesAgo = 55;
  for (const { postName, likers, comments } of REACTIONS) {
    const mediaId = posts[postName].mediaIds[0] ?? '';
    backend.setTime(subMinutes(new Date(), minutesAgo));
    for (const handle of likers) await members[handle].api.engagement.setLike({ mediaId, isLiked: true });
    for (const [handle, text] of comments) {
      await backend.runDueTasks();
      minutesAgo -= 9;
      backend.setTime(subMinutes(new Date(), minutesAgo));
      await members[handle].api.engagement.addComment({ mediaId, commentId: randomUUID(), text });
    }
    await backend.runDueTasks();
  }
}

async function seedConversations(
  backend: InProcessBackend,
  { ridgeline, northlight, mara_v, priya }: SeedMembers,
  posts: SeedPosts,
): Promise<void> {
  const setMinutesAgo = (minutes: number): void => backend.setTime(subMinutes(new Date(), minutes));
  setMinutesAgo(50);
  await sendMessage(backend, northlight, ridgeline, {
    text: 'The proofs are lovely. Is this the one for the cover?',
  });
  setMinutesAgo(49);
  await sendMessage(backend, northlight, ridgeline, { mediaId: posts.skyline.mediaIds[0] });
  setMinutesAgo(45);
  await updateReadState(backend, ridgeline, northlight, 'lastReadAt');
  await sendMessage(backend, ridgeline, northlight, { text: 'Yes, that one.' });
  setMinutesAgo(44);
  await sendMessage(backend, ridgeline, northlight, {
    text: 'I have a warmer version from ten minutes later, too.',
  });
  setMinutesAgo(40);
  await updateReadState(backend, northlight, ridgeline, 'lastReadAt');
  setMinutesAgo(12);
  await sendMessage(backend, mara_v, ridgeline, { text: 'Are you in Milan in February?' });

  setMinutesAgo(200);
  await sendMessage(backend, priya, ridgeline, { text: 'Hello! Do you sell prints? I tried the same view.' });
  const audience = { privacy: 'individuals' as const, accountIds: [ridgeline.id] };
  const { mediaIds } = await publishPost(backend, priya, {
    purpose: 'attachment',
    audience,
    files: [await readSeedPhoto('city-day-02')],
  });
  setMinutesAgo(199);
  await sendMessage(backend, priya, ridgeline, { mediaId: mediaIds[0] });
}

export async function seedSocial(
  backend: InProcessBackend,
  members: SeedMembers,
  posts: SeedPosts,
): Promise<void> {
  await seedReactions(backend, members, posts);
  await seedConversations(backend, members, posts);
  backend.setTime(null);
}
