import { useWindowDimensions } from 'react-native';

/** How much the user has enlarged text. A width that holds text grows by this; `rem` would not. */
export const useTextScale = () => useWindowDimensions().fontScale;
