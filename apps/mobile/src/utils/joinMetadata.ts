/** Joins the non-empty parts of a metadata line, as in "Noodles · Euljiro". */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
