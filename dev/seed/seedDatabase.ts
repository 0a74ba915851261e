import { seedAccounts } from './seedAccounts';
import { seedEvents } from './seedEvents';
import { seedMediaKinds } from './seedMediaKinds';
import { seedPosts } from './seedPosts';
import { seedPrivacy } from './seedPrivacy';
import { seedSocial } from './seedSocial';
import { InProcessBackend } from '@/dev/backend/InProcessBackend';
import type { DevInstance } from '@/dev/instance';

/** Fills empty emulators through the real API and pipeline. */
export async function seedDatabase(instance: DevInstance): Promise<void> {
  const backend = new InProcessBackend(instance);
  try {
    const markerRef = backend.services.firestore.doc('devState/seed');
    const marker = await markerRef.get();
    if (marker.get('isComplete')) return;
    if (marker.exists) throw new Error('Seeding was interrupted. Start again with: npm run dev -- --reset');

    console.log('Seeding...');
    await markerRef.set({ isComplete: false });
    const members = await seedAccounts(backend);
    const posts = await seedPosts(backend, members);
    await seedMediaKinds(backend, members);
    await seedPrivacy(backend, members, posts);
    await backend.runDueTasks();
    await seedSocial(backend, members, posts);
    await seedEvents(backend, members);
    await markerRef.set({ isComplete: true });
  } finally {
    await backend.close();
  }
}
