import { deviceHeading } from '@/src/core/infrastructure/places/deviceHeading.web';

beforeEach(() => {
  globalThis.window = Object.assign(new EventTarget(), { screen: {}, DeviceOrientationEvent: {} });
});

function headingsFrom(name, fields) {
  const headings = [];
  const send = () => window.dispatchEvent(Object.assign(new Event(name), fields));
  const stop = deviceHeading.watch((heading) => headings.push(heading));
  send();
  stop();
  send();
  return headings;
}

test('an absolute alpha is a magnetic heading, counted the other way', () => {
  expect(headingsFrom('deviceorientationabsolute', { absolute: true, alpha: 241 })).toEqual([
    { degrees: 119, north: 'magnetic', calibrated: true },
  ]);
});

test('the heading follows the top of a screen that is turned on its side', () => {
  window.screen.orientation = { angle: 90 };
  const [{ degrees }] = headingsFrom('deviceorientationabsolute', { absolute: true, alpha: 90 });
  expect(degrees).toBe(0);
});

test.each([
  ['a relative alpha', 'deviceorientation', { absolute: false, alpha: 10 }],
  ['the empty event of a desktop', 'deviceorientationabsolute', { absolute: true, alpha: null }],
])('%s is no heading', (_, name, fields) => {
  expect(headingsFrom(name, fields)).toEqual([]);
});

test.each([
  [10, true],
  [50, false],
  [-1, false],
])('Safari’s accuracy of %d° means calibrated: %s', (webkitCompassAccuracy, calibrated) => {
  const fields = { alpha: 5, webkitCompassHeading: 119, webkitCompassAccuracy };
  expect(headingsFrom('deviceorientation', fields)).toEqual([
    { degrees: 119, north: 'magnetic', calibrated },
  ]);
});

test.each([
  ['granted', undefined],
  ['granted', async () => 'granted'],
  ['refused', async () => 'denied'],
  ['askable', () => Promise.reject(new Error('Requires a user gesture to prompt'))],
])('access is %s as the browser answers', async (access, requestPermission) => {
  window.DeviceOrientationEvent = { requestPermission };
  expect(await deviceHeading.access()).toBe(access);
});
