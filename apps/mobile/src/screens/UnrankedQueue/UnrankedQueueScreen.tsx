export function UnrankedQueueScreen(): null {
  return null;
}
