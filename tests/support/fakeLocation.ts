const never = () => new Promise(() => {});

/** The phone behind the fake. A test changes its fields and calls `turnTo`. */
export const phone = {
  reset() {
    Object.assign(phone, {
      system: 'android',
      servicesOn: true,
      permission: { granted: true, canAskAgain: true },
      answer: { granted: true, canAskAgain: true },
      current: never,
      lastKnown: null,
      prompts: 0,
      watches: 0,
      watchesWithoutPermission: 0,
      listener: undefined,
    });
  },
  turnTo: (trueHeading, { magHeading = trueHeading, accuracy = 3 } = {}) =>
    phone.listener?.({ trueHeading, magHeading, accuracy }),
};

/** expo-location as its sources behave on iOS and Android. */
export const fakeLocation = {
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: async () => phone.servicesOn,
  getForegroundPermissionsAsync: async () => phone.permission,
  async requestForegroundPermissionsAsync() {
    if (!phone.permission.granted && phone.permission.canAskAgain) {
      phone.prompts++;
      phone.permission = phone.answer;
    }
    return phone.permission;
  },
  getCurrentPositionAsync: (options) => phone.current(options),
  getLastKnownPositionAsync: async ({ maxAge = Infinity } = {}) =>
    phone.lastKnown && phone.lastKnown.age <= maxAge ? phone.lastKnown : null,
  // Android holds one heading watch: a new one starves the last, and any removal ends it.
  async watchHeadingAsync(listener) {
    phone.watches++;
    if (phone.permission.granted) phone.listener = listener;
    else phone.watchesWithoutPermission++;
    if (phone.system === 'ios' && !phone.permission.granted) throw new Error('Not authorised');
    return { remove: () => (phone.listener = undefined) };
  },
};
