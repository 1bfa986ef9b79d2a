import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/shell/tab-bar';
import type { TabRoutes } from '@/lib/routes';
import { BrowseScreen } from './browse';
import { FavoritesScreen } from './favorites';
import { HomeScreen } from './home';
import { SearchScreen } from './search';
import { SettingsScreen } from './settings';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabsNavigator() {
  return (
    <Tabs.Navigator tabBar={tabBar} backBehavior="history" screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
