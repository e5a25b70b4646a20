export const reminderServices = {};
