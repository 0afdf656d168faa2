/** `isDark` is set when the editor opens from the card, which is dark in both schemes. */
export type AboutMeParams = { isDark?: boolean } | undefined;
