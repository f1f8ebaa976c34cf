import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { HomeRoutes } from './routes/home';
import type { ImportRoutes } from './routes/imports';
import type { ModerationRoutes } from './routes/moderation';
import type { RankingRoutes } from './routes/ranking';
import type { RestaurantRoutes } from './routes/restaurant';
import type { SocialRoutes } from './routes/social';

export type TabParamList = {
  Home: undefined;
  Map: undefined;
  MyRanking: undefined;
  Feed: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountRoutes &
  HomeRoutes &
  ImportRoutes &
  ModerationRoutes &
  RankingRoutes &
  RestaurantRoutes &
  SocialRoutes;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
