export const quranServices = {};
