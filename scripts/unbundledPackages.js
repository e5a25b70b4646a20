/** Packages that libraries import for features that the app never uses. Lint forbids them. */
exports.UNBUNDLED_PACKAGES = [
  // NativeWind's `animate-` and `transition-` classes.
  'react-native-reanimated',
  // Optional for the router's toolbar, which goes on without it.
  'react-native-worklets',
  // The icons of the router's native tabs, with their 1 MB font.
  'expo-symbols',
];
