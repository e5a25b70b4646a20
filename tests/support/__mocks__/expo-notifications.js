// Jest uses this in place of the package in every test.
module.exports = require('../../native/reminders/fakeNotifications').expoNotifications;
