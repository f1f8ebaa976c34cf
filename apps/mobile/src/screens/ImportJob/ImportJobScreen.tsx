export function ImportJobScreen(): null {
  return null;
}
