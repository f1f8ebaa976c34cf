export type SocialRoutes = {
  Twins: undefined;
  Profile: { userId: string };
  EditProfile: undefined;
  Badges: { userId?: string } | undefined;
  FollowList: { userId: string; relation: 'followers' | 'following' };
  BlockedUsers: undefined;
};
