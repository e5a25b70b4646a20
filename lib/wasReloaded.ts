/** A phone starts the app afresh, never at the page that was open. */
export const wasReloaded = () => false;
