export const companionEditor = {};
