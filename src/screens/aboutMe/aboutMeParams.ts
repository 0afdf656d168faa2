/** `isDark` keeps the editor dark when it opens from the card, which is dark in both schemes. */
export type AboutMeParams = { isDark?: boolean } | undefined;
