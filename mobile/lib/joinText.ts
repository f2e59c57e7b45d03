export type OptionalText = string | null | undefined | false;

/** Joins the parts that are present, so that a missing field leaves no stray separator. */
export function joinText(parts: OptionalText[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins parts for a line that can wrap: a number stays with its unit, and no line starts with "·". */
export function joinSummary(parts: OptionalText[]): string {
  return joinText(parts, '\u00a0· ').replace(/(\d) /g, '$1\u00a0');
}
