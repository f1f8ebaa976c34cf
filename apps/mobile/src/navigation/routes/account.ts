export type AccountRoutes = {
  SignIn: undefined;
  Onboarding: undefined;
  Settings: undefined;
  CommunityRules: undefined;
  Licences: undefined;
};
