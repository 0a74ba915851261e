import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import type { MemberRoutes } from './routes';
import { LINK_PREFIX } from '@/domain/links/appLinks';

export const LINKING: LinkingOptions<MemberRoutes> = {
  prefixes: [LINK_PREFIX],
  // This is the most recent link, so one that was opened while signed out continues after sign-in.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Timeline: '', Search: 'search', Events: 'events', Journal: 'journal' } },
      Profile: 'journal/:handle',
      Media: 'media/:mediaId',
      Album: 'albums/:albumId',
      Comments: 'comments/:mediaId',
      Follows: 'fans/:listName?',
      Event: 'events/:eventId',
      Broadcast: 'live/:broadcastId',
      Activity: 'activity',
      Inbox: 'messages',
      Conversation: 'messages/:accountId',
      Compose: 'compose',
      Settings: 'settings',
      Export: 'settings/export',
      Uploads: 'uploads',
    },
  },
};
