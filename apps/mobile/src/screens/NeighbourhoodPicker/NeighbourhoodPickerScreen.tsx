export function NeighbourhoodPickerScreen(): null {
  return null;
}
