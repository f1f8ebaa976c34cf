export function EditVisitScreen(): null {
  return null;
}
