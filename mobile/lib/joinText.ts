export type OptionalText = string | null | undefined | false;

/** Joins the parts that are present, so that a missing field leaves no stray separator. */
export function joinText(parts: OptionalText[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
