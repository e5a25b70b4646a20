export const prayerServices = {};
