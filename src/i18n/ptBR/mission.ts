export const mission = {};
