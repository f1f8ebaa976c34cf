import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import type { ReactElement } from 'react';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MeScreen } from '../screens/Me/MeScreen';
import { MyRankingScreen } from '../screens/MyRanking/MyRankingScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useUserNavigationKey } from './useUserNavigationKey';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator(): ReactElement {
  const navigationKey = useUserNavigationKey();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Group navigationKey={navigationKey}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="MyRanking" component={MyRankingScreen} />
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
