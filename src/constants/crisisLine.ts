/** Short codes are dialled without a country code. */
export const CRISIS_LINE_NUMBER = '188';
export const EMERGENCY_NUMBER = '192';
export const CRISIS_CHAT_URL = 'https://cvv.org.br/chat/';
