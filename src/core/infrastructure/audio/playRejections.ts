/** On phones `play()` has no promise to reject. */
export function handlePlayRejections() {}
