export const userData = {};
