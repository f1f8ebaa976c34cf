export function FollowListScreen(): null {
  return null;
}
