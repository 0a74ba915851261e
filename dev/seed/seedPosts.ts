import { subHours } from 'date-fns';
import type { SeedHandle, SeedMembers } from './seedAccounts';
import { readSeedPhoto } from './seedPhotos';
import type { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { publishPost, type UploadedPost } from '@/dev/backend/members';
import type { PrivacyLevel } from '@/domain/visibility/audience';

interface SeedPost {
  handle: SeedHandle;
  hoursAgo: number;
  privacy: PrivacyLevel;
  caption: string;
  keywords: string[];
  locationName?: string;
  photos: string[];
}

const SEED_POSTS = {
  skyline: {
    handle: 'ridgeline',
    hoursAgo: 1,
    privacy: 'public',
    caption: 'Twenty minutes between the sun and the street lights.',
    keywords: ['skyline', 'dusk'],
    locationName: 'Frankfurt',
    photos: ['skyline', 'city-night-02:portrait', 'city-day-02', 'city-night-01', 'architecture:portrait'],
  },
  roofline: {
    handle: 'northlight',
    hoursAgo: 2,
    privacy: 'friends',
    caption: 'The roof does all the work.',
    keywords: ['architecture', 'curves'],
    photos: ['architecture'],
  },
  bridge: {
    handle: 'bluehour',
    hoursAgo: 5,
    privacy: 'public',
    caption: 'From last night’s walk. Thirty seconds each.',
    keywords: ['night', 'long exposure'],
    locationName: 'New York',
    photos: ['city-night-01', 'city-night-02:portrait', 'skyline:square', 'city-day-02', 'city-night-02'],
  },
  headshots: {
    handle: 'mara_v',
    hoursAgo: 20,
    privacy: 'public',
    caption: 'A new headshot, and the day around it.',
    keywords: ['portrait'],
    locationName: 'Milan',
    photos: ['profile-picture-woman-02', 'friends', 'coffeeshop:portrait'],
  },
  moving: {
    handle: 'fieldnotes',
    hoursAgo: 30,
    privacy: 'fans',
    caption: 'Moving day: a story in three frames.',
    keywords: ['documentary', 'home'],
    photos: ['couple-moving-01', 'couple-moving-03:portrait', 'couple-moving-02'],
  },
  streets: {
    handle: 'ridgeline',
    hoursAgo: 75,
    privacy: 'fans',
    caption: 'Empty streets on a Sunday.',
    keywords: ['street', 'architecture'],
    photos: ['city-day-01', 'architecture-interior:portrait', 'city-day-02:wide'],
  },
  library: {
    handle: 'inkwell',
    hoursAgo: 100,
    privacy: 'public',
    caption: 'Studies for a drawing of stairs.',
    keywords: ['interior', 'white'],
    photos: ['architecture-interior', 'architecture-interior:portrait'],
  },
  garden: {
    handle: 'tomas',
    hoursAgo: 150,
    privacy: 'friends',
    caption: 'Everyone in one frame, at last.',
    keywords: ['family'],
    photos: ['family', 'senior-coffee:square'],
  },
  towers: {
    handle: 'northlight',
    hoursAgo: 220,
    privacy: 'public',
    caption: 'Glass before the commute.',
    keywords: ['architecture', 'city'],
    locationName: 'Chicago',
    photos: ['city-day-01', 'architecture-interior:square', 'city-day-02:portrait'],
  },
  tests: {
    handle: 'ridgeline',
    hoursAgo: 300,
    privacy: 'private',
    caption: 'Lens tests. Not for showing.',
    keywords: [],
    photos: ['coffeeshop', 'friends:square'],
  },
  greenhouse: {
    handle: 'fieldnotes',
    hoursAgo: 410,
    privacy: 'public',
    caption: 'The 7 a.m. class meets in the palm house.',
    keywords: ['documentary'],
    locationName: 'London',
    photos: ['senior-yoga', 'senior-coffee:portrait'],
  },
  sunday: {
    handle: 'priya',
    hoursAgo: 500,
    privacy: 'friends',
    caption: 'Slow Sunday.',
    keywords: ['friends'],
    photos: ['friends'],
  },
  harbour: {
    handle: 'ridgeline',
    hoursAgo: 640,
    privacy: 'public',
    caption: 'First roll of the winter.',
    keywords: ['night'],
    photos: ['city-night-01:wide', 'city-night-02:square', 'skyline:portrait'],
  },
} satisfies Record<string, SeedPost>;

export type SeedPosts = Record<keyof typeof SEED_POSTS, UploadedPost>;

export async function seedPosts(backend: InProcessBackend, members: SeedMembers): Promise<SeedPosts> {
  const posts: Record<string, UploadedPost> = {};
  for (const [name, { handle, hoursAgo, privacy, photos, ...details }] of Object.entries<SeedPost>(
    SEED_POSTS,
  )) {
    backend.setTime(subHours(new Date(), hoursAgo));
    const files = await Promise.all(photos.map(readSeedPhoto));
    posts[name] = await publishPost(backend, members[handle], {
      ...details,
      files,
      isLocationShown: true,
      audience: { privacy },
    });
  }
  backend.setTime(null);
  return posts as SeedPosts;
}
