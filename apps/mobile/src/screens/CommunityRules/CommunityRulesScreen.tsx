export function CommunityRulesScreen(): null {
  return null;
}
