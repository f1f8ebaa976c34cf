import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { ReactElement } from 'react';
import { AddRestaurantScreen } from '../screens/AddRestaurant/AddRestaurantScreen';
import { BadgesScreen } from '../screens/Badges/BadgesScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { BrowseScreen } from '../screens/Browse/BrowseScreen';
import { CommunityRulesScreen } from '../screens/CommunityRules/CommunityRulesScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { CorrectRestaurantScreen } from '../screens/CorrectRestaurant/CorrectRestaurantScreen';
import { EditProfileScreen } from '../screens/EditProfile/EditProfileScreen';
import { EditVisitScreen } from '../screens/EditVisit/EditVisitScreen';
import { FollowListScreen } from '../screens/FollowList/FollowListScreen';
import { ImportInputScreen } from '../screens/ImportInput/ImportInputScreen';
import { ImportJobScreen } from '../screens/ImportJob/ImportJobScreen';
import { ImportSourceScreen } from '../screens/ImportSource/ImportSourceScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { MergePreviewScreen } from '../screens/MergePreview/MergePreviewScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen';
import { NeighbourhoodPickerScreen } from '../screens/NeighbourhoodPicker/NeighbourhoodPickerScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { RankResultScreen } from '../screens/RankResult/RankResultScreen';
import { RegisterScreen } from '../screens/Register/RegisterScreen';
import { RestaurantDetailScreen } from '../screens/RestaurantDetail/RestaurantDetailScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TwinsScreen } from '../screens/Twins/TwinsScreen';
import { UnrankedQueueScreen } from '../screens/UnrankedQueue/UnrankedQueueScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useUserNavigationKey } from './useUserNavigationKey';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A task slides up like a modal but stays a card: on iOS a native modal would cover sheets and toasts.
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const navigationKey = useUserNavigationKey();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={TASK_OPTIONS} />
      <Stack.Screen
        name="Onboarding"
        component={OnboardingScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Group navigationKey={navigationKey}>
        <Stack.Screen name="NeighbourhoodPicker" component={NeighbourhoodPickerScreen} />
        <Stack.Screen name="Browse" component={BrowseScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="AddRestaurant" component={AddRestaurantScreen} />
        <Stack.Screen name="RestaurantDetail" component={RestaurantDetailScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} options={TASK_OPTIONS} />
        <Stack.Screen
          name="RankResult"
          component={RankResultScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="EditVisit" component={EditVisitScreen} />
        <Stack.Screen name="ImportSource" component={ImportSourceScreen} />
        <Stack.Screen name="ImportInput" component={ImportInputScreen} />
        <Stack.Screen name="ImportJob" component={ImportJobScreen} />
        <Stack.Screen name="UnrankedQueue" component={UnrankedQueueScreen} />
        <Stack.Screen name="Twins" component={TwinsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Badges" component={BadgesScreen} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="MergePreview" component={MergePreviewScreen} />
        <Stack.Screen name="CorrectRestaurant" component={CorrectRestaurantScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
