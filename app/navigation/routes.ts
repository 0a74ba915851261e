import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { AlbumView } from '@/domain/albums/albumViews';
import type { EventView } from '@/domain/events/eventViews';
import type { MediaView } from '@/domain/media/mediaViews';
import type { ReportTarget } from '@/domain/reports/reports';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import type { FollowListName } from '@/hooks/follows/useFollowLists';
import type { MediaFilter } from '@/hooks/media/useMediaQueries';
import type { LocalMedia } from '@/stores/uploads/localMedia';

export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
};

export type TabRoutes = {
  Timeline: undefined;
  Search: undefined;
  Events: undefined;
  Journal: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: { handle: string };
  EditProfile: undefined;
  ViewAs: undefined;
  Album: { albumId: string; viewAs?: PreviewViewer };
  /** Without `album`, it creates one. */
  AlbumEditor: { album?: AlbumView };
  AlbumOrder: undefined;
  Circles: undefined;
  Circle: { circleId: string };
  Follows: { listName: FollowListName } | undefined;
  BlockedAccounts: undefined;
  EditMedia: { items: MediaView[] };
  RecentlyDeleted: undefined;
  Compose: undefined;
  Capture: undefined;
  /** `item` is in the draft. Cancelling a new capture discards it. */
  Editor: { item: LocalMedia; isNewCapture?: boolean };
  Uploads: undefined;
  /** `previewMedia` is shown until the list has loaded. */
  Viewer: { owner: AccountSummary; filter: MediaFilter; mediaId: string; previewMedia?: MediaView[] };
  Media: { mediaId: string };
  Comments: { mediaId: string };
  Likers: { mediaId: string };
  /** `account` made the reported content. */
  Report: { target: ReportTarget; account: AccountSummary };
  Event: { eventId: string };
  /** Without `event`, it creates one. */
  EventEditor: { event?: EventView };
  Respondents: { eventId: string };
  GoLive: undefined;
  Broadcast: { broadcastId: string };
  Activity: undefined;
  Inbox: undefined;
  Conversation: { accountId: string };
  Settings: undefined;
  DefaultAudience: undefined;
  ChangePassword: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  About: undefined;
  NotificationSettings: undefined;
  ContactPrivacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type MemberScreenProps<Name extends keyof MemberRoutes> = NativeStackScreenProps<MemberRoutes, Name>;

// Types `useNavigation()` in components, which do not import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends MemberRoutes {}
  }
}
