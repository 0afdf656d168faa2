export const CONVERSATION_MAX_COUNT = 100;
export const CONVERSATION_TITLE_MAX_LENGTH = 60;
export const BLANK_MAX_LENGTH = 80;
export const LINE_MAX_LENGTH = 400;
/** The limit of each list: opening lines, details, exchanges and closing lines. */
export const LINE_MAX_COUNT = 12;
export const MESSAGE_MAX_LENGTH = 1000;
