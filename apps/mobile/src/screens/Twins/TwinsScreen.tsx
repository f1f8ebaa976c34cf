export function TwinsScreen(): null {
  return null;
}
