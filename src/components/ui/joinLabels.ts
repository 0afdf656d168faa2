/** Joins the visible texts of a control into its accessible name, with a pause between them. */
export function joinLabels(...texts: (string | undefined)[]): string {
  return texts
    .filter(Boolean)
    .join('. ')
    .replace(/([.?])\. /g, '$1 ');
}
