import { subDays } from 'date-fns';
import { readSeedPhoto } from './seedPhotos';
import type { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { createMember, publishPost, type Member } from '@/dev/backend/members';

const ACCOUNT_AGE_DAYS = 40;

export const SEED_ACCOUNTS = [
  {
    handle: 'ridgeline',
    cityName: 'Innsbruck',
    keywords: ['city', 'dusk'],
    displayName: 'Ridgeline Studio',
    accountType: 'photographer',
    timeZone: 'Europe/Vienna',
    bio: 'Cities, weather and the walk up.',
    website: 'ridgeline.example',
    avatar: 'skyline:square',
    follows: ['northlight', 'bluehour', 'mara_v', 'fieldnotes', 'inkwell', 'tomas'],
  },
  {
    handle: 'northlight',
    cityName: 'Milan',
    keywords: ['architecture'],
    displayName: 'Northlight',
    accountType: 'photographer',
    timeZone: 'Europe/Rome',
    bio: 'Architecture, mostly before nine.',
    website: '',
    avatar: 'architecture:square',
    follows: ['ridgeline', 'bluehour', 'mara_v'],
  },
  {
    handle: 'bluehour',
    cityName: 'Monza',
    keywords: ['night', 'workshops'],
    displayName: 'Blue Hour',
    accountType: 'business',
    timeZone: 'America/New_York',
    bio: 'Night walks and long-exposure workshops.',
    website: 'bluehour.example',
    avatar: 'city-night-02:square',
    follows: ['ridgeline', 'northlight'],
  },
  {
    handle: 'mara_v',
    cityName: 'Milan',
    keywords: ['editorial'],
    displayName: 'Mara Véber',
    accountType: 'model',
    timeZone: 'Europe/Rome',
    bio: 'Editorial and portrait work. Based in Milan.',
    website: '',
    avatar: 'profile-picture-woman-02',
    follows: ['ridgeline', 'northlight', 'inkwell'],
  },
  {
    handle: 'fieldnotes',
    cityName: 'London',
    keywords: ['documentary'],
    displayName: 'Field Notes',
    accountType: 'journalist',
    timeZone: 'Europe/London',
    bio: 'Stories about how people live together.',
    website: '',
    avatar: 'profile-picture-man-02',
    follows: ['ridgeline', 'tomas'],
  },
  {
    handle: 'inkwell',
    cityName: 'Como',
    keywords: ['drawing'],
    displayName: 'Inkwell',
    accountType: 'artist',
    timeZone: 'Asia/Tokyo',
    bio: 'Lines, stairs and quiet rooms.',
    website: '',
    avatar: 'profile-picture-woman-01',
    follows: ['northlight', 'mara_v'],
  },
  {
    handle: 'tomas',
    cityName: 'São Paulo',
    keywords: [],
    displayName: 'Tomás Araújo',
    accountType: 'personal',
    timeZone: 'America/Sao_Paulo',
    bio: 'Family album.',
    website: '',
    avatar: 'profile-picture-man-01',
    follows: ['ridgeline', 'fieldnotes', 'bluehour'],
  },
  {
    handle: 'priya',
    cityName: 'Mumbai',
    keywords: [],
    displayName: 'Priya Nair',
    accountType: 'personal',
    timeZone: 'Asia/Kolkata',
    bio: 'Here for the pictures.',
    website: '',
    avatar: 'profile-picture-woman-05',
    follows: ['ridgeline', 'mara_v'],
  },
] as const;

export type SeedHandle = (typeof SEED_ACCOUNTS)[number]['handle'];
export type SeedMembers = Record<SeedHandle, Member>;

export async function seedAccounts(backend: InProcessBackend): Promise<SeedMembers> {
  backend.setTime(subDays(new Date(), ACCOUNT_AGE_DAYS));
  const members = {} as SeedMembers;
  for (const account of SEED_ACCOUNTS) {
    const member = await createMember(backend, account);
    const [city] = await member.api.search.suggestCities({ text: account.cityName });
    await member.api.accounts.updateProfile({
      ...account,
      keywords: [...account.keywords],
      cityId: city?.id,
    });
    await publishPost(backend, member, { purpose: 'avatar', files: [await readSeedPhoto(account.avatar)] });
    members[account.handle] = member;
  }
  for (const { handle, follows } of SEED_ACCOUNTS) {
    for (const followee of follows)
      await members[handle].api.follows.followAccount({ accountId: members[followee].id });
  }
  await backend.runDueTasks();
  return members;
}
