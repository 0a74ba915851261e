import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from './TabBar';
import type { TabRoutes } from './routes';
import { EventsScreen } from '@/app/tabs/EventsScreen';
import { JournalScreen } from '@/app/tabs/JournalScreen';
import { SearchScreen } from '@/app/tabs/SearchScreen';
import { TimelineScreen } from '@/app/tabs/TimelineScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
    </Tab.Navigator>
  );
}
