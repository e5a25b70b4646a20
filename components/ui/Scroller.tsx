import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** The scrolling column of a screen or sheet, with the gutters and gaps of the grid. */
export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll a page that holds only text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerClassName="w-full max-w-page grow gap-4 self-center p-4"
      {...props}
    />
  );
}
