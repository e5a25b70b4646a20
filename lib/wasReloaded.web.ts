/** The user, or the browser after dropping the tab, has loaded the page again. */
export const wasReloaded = () =>
  performance
    .getEntriesByType('navigation')
    .some((entry) => (entry as PerformanceNavigationTiming).type !== 'navigate');
