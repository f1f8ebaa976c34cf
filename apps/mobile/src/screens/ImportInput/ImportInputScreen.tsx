export function ImportInputScreen(): null {
  return null;
}
