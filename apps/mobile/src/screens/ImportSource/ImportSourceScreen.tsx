export function ImportSourceScreen(): null {
  return null;
}
