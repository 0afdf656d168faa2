export const screeners = {};
