const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

// The notifications plugin always adds the push entitlement, and has no option to stop it.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// From Android 13, USE_EXACT_ALARM does this permission's job.
const withOldExactAlarmCapped = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission']) {
      if ($['android:name'].endsWith('SCHEDULE_EXACT_ALARM')) $['android:maxSdkVersion'] = '32';
    }
    return mod;
  });

module.exports = (config) => withOldExactAlarmCapped(withoutPush(config));
