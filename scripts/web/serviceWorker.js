import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// Browsers ask for audio in ranges, and can't seek in a whole answer.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.PRECACHE);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));

// No skipWaiting: a new version takes over once the old one is closed, so its files stay to the end.
clientsClaim();
