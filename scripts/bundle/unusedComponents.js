/** React Native for Web loads every component at start. These are left out, and lint forbids them. */
exports.UNUSED_COMPONENTS = [
  'Button',
  'CheckBox',
  'FlatList',
  'ImageBackground',
  'LayoutAnimation',
  'Picker',
  'ProgressBar',
  'SafeAreaView',
  'SectionList',
  'Switch',
  'TouchableHighlight',
  'TouchableOpacity',
  'VirtualizedList',
];
