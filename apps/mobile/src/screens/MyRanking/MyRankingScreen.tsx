export function MyRankingScreen(): null {
  return null;
}
