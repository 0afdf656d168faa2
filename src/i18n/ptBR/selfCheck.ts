export const selfCheck = {};
