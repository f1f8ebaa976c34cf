export function MergePreviewScreen(): null {
  return null;
}
