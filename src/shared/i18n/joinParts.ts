/** Joins the non-empty parts of one line of text with middle dots. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
