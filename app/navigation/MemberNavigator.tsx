import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabNavigator } from './TabNavigator';
import type { MemberRoutes } from './routes';
import { AlbumEditorScreen } from '@/app/albums/AlbumEditorScreen';
import { AlbumOrderScreen } from '@/app/albums/AlbumOrderScreen';
import { AlbumScreen } from '@/app/albums/AlbumScreen';
import { BlockedAccountsScreen } from '@/app/blocks/BlockedAccountsScreen';
import { CircleScreen } from '@/app/circles/CircleScreen';
import { CirclesScreen } from '@/app/circles/CirclesScreen';
import { CaptureScreen } from '@/app/create/CaptureScreen';
import { ComposeScreen } from '@/app/create/ComposeScreen';
import { EditorScreen } from '@/app/create/EditorScreen';
import { CommentsScreen } from '@/app/engagement/CommentsScreen';
import { LikersScreen } from '@/app/engagement/LikersScreen';
import { EventEditorScreen } from '@/app/events/EventEditorScreen';
import { EventScreen } from '@/app/events/EventScreen';
import { RespondentsScreen } from '@/app/events/RespondentsScreen';
import { FollowsScreen } from '@/app/follows/FollowsScreen';
import { BroadcastScreen } from '@/app/live/BroadcastScreen';
import { GoLiveScreen } from '@/app/live/GoLiveScreen';
import { EditMediaScreen } from '@/app/mediaEdits/EditMediaScreen';
import { RecentlyDeletedScreen } from '@/app/mediaEdits/RecentlyDeletedScreen';
import { ConversationScreen } from '@/app/messages/ConversationScreen';
import { InboxScreen } from '@/app/messages/InboxScreen';
import { ActivityScreen } from '@/app/notifications/ActivityScreen';
import { EditProfileScreen } from '@/app/profile/EditProfileScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ViewAsScreen } from '@/app/profile/ViewAsScreen';
import { ReportScreen } from '@/app/reports/ReportScreen';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { ChangePasswordScreen } from '@/app/settings/ChangePasswordScreen';
import { ContactPrivacyScreen } from '@/app/settings/ContactPrivacyScreen';
import { DefaultAudienceScreen } from '@/app/settings/DefaultAudienceScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { ExportScreen } from '@/app/settings/ExportScreen';
import { NotificationSettingsScreen } from '@/app/settings/NotificationSettingsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { UploadsScreen } from '@/app/uploads/UploadsScreen';
import { MediaScreen } from '@/app/viewer/MediaScreen';
import { ViewerScreen } from '@/app/viewer/ViewerScreen';
import { usePushHandling } from '@/hooks/notifications/usePush';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberNavigator(): ReactElement {
  // A screen's effects run before the navigator can navigate, so a notification that launched the app is opened here.
  usePushHandling();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Profile" component={ProfileScreen} getId={({ params }) => params.handle} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ViewAs" component={ViewAsScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="AlbumEditor" component={AlbumEditorScreen} />
      <Stack.Screen name="AlbumOrder" component={AlbumOrderScreen} />
      <Stack.Screen name="Circles" component={CirclesScreen} />
      <Stack.Screen name="Circle" component={CircleScreen} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="BlockedAccounts" component={BlockedAccountsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="EditMedia" component={EditMediaScreen} />
      <Stack.Screen name="Comments" component={CommentsScreen} getId={({ params }) => params.mediaId} />
      <Stack.Screen name="Likers" component={LikersScreen} />
      <Stack.Screen name="Event" component={EventScreen} getId={({ params }) => params.eventId} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="Respondents" component={RespondentsScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.accountId}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DefaultAudience" component={DefaultAudienceScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="ContactPrivacy" component={ContactPrivacyScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="GoLive" component={GoLiveScreen} />
        <Stack.Screen
          name="Broadcast"
          component={BroadcastScreen}
          getId={({ params }) => params.broadcastId}
        />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
      </Stack.Group>
      {/* Not modal: iOS would present every screen that the viewer opens as a modal too. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Media" component={MediaScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
