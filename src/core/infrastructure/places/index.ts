export const placeServices = {};
