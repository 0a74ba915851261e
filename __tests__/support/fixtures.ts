import { ACCOUNT_ID } from './fakeServices';

export const OWN_ACCOUNT = {
  profile: {
    id: ACCOUNT_ID,
    handle: 'ana_b',
    displayName: 'Ana',
    avatar: null,
    accountType: 'photographer',
    bio: '',
    website: '',
    city: null,
    keywords: [],
    followerCount: 0,
    isFollowedByViewer: false,
    isFollowingViewer: false,
  },
  settings: {
    timeZone: 'UTC',
    defaultAudience: { privacy: 'friends', circleIds: [], accountIds: [] },
    defaultWatermark: false,
    watermarkText: '@ana_b',
    mutedNotifications: [],
    messagePolicy: 'everyone',
  },
};

export function createMediaView(id, overrides = {}) {
  const createRendition = (name, width) => ({
    key: `media/${id}/${name}`,
    url: `https://store.example/${id}/${name}`,
    width,
    height: width * 0.75,
  });
  return {
    id,
    postId: 'post-1',
    ownerId: ACCOUNT_ID,
    purpose: 'post',
    kind: 'photo',
    width: 4000,
    height: 3000,
    thumbHash: '',
    durationSec: null,
    waveformPeaks: [],
    photoDetails: null,
    renditions: {
      thumbnail: createRendition('thumbnail', 480),
      timeline: createRendition('timeline', 1080),
      display: createRendition('display', 2560),
    },
    caption: '',
    keywords: [],
    locationName: '',
    privacy: 'public',
    journalDate: '2027-01-10',
    uploadedAtMs: 0,
    ownerDetails: null,
    ...overrides,
  };
}

export function createPickedFiles(count) {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    kind: 'photo',
    name: `${index}.jpg`,
    width: 4,
    height: 3,
  }));
}
