@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * On web, a covered page or tab keeps its size but is neither drawn nor reached by the keyboard.
 * The router leaves a tab reachable, and collapses a page, whereupon FlashList draws all its rows.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
