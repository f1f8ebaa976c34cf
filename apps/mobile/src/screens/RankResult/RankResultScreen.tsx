export function RankResultScreen(): null {
  return null;
}
