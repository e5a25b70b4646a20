export const audioServices = {};
