import { usableHostAddress } from '@/src/core/domain/recitation/hostAddress';

test.each([
  // The address, and whether it serves in a release and in development.
  ['https://audio.example/quran/', true, true],
  [' https://audio.example:8443 ', true, true],
  ['http://localhost:8090', false, true],
  ['https://127.0.0.1', false, true],
  ['http://192.168.1.20:8090/host', false, true],
  ['http://audio.example', false, false],
  ['http://localhost.example', false, false],
  ['http://172.32.0.1', false, false],
  ['audio.example', false, false],
  ['https://audio.example/?folder=quran', false, false],
])('%s', (address, ...serves) => {
  expect([false, true].map((isDevelopment) => usableHostAddress(address, isDevelopment))).toEqual(
    serves.map((does) => (does ? address.trim() : undefined)),
  );
});
