export const favoritePerson = {};
