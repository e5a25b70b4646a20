// Runs the real scripts in a folder of their own, on tones that a loopback server hands out.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const TSX = resolve('node_modules/tsx/dist/cli.mjs');
const FRAME_SECONDS = 576 / 22_050;
const FRAME_BYTES = 104;

let root, server, tone, answer, requests;
const at = (...path) => join(root, ...path);
const read = (path) => fs.readFileSync(at(path));
const sha256 = (data) => createHash('sha256').update(data).digest('hex');

const run = (args, env = {}) =>
  new Promise((done) => {
    const MEDIA_URL = `http://127.0.0.1:${server.address().port}`;
    const options = {
      cwd: root,
      env: { ...process.env, RELEASE: '', MEDIA_MIRROR: 'mirror', MEDIA_URL, ...env },
    };
    execFile(process.execPath, [TSX, ...args], options, (error, stdout, stderr) =>
      done({ failed: error !== null, stdout, stderr }),
    );
  });
const content = (env) => run(['scripts/content.ts'], env);
const recitation = (...words) => run(['scripts/recitation-host.ts', ...words]);

beforeAll(async () => {
  root = fs.mkdtempSync(join(tmpdir(), 'recordings-'));
  const copied = ['content.ts', 'content/clips.ts', 'audio', 'recitation-host.ts'];
  for (const path of [...copied.map((name) => `scripts/${name}`), 'tsconfig.json']) {
    fs.cpSync(path, at(path), { recursive: true });
  }
  fs.cpSync('generated/quran/surahs.json', at('generated/quran/surahs.json'));
  fs.cpSync('src/core/domain', at('src/core/domain'), { recursive: true });
  fs.symlinkSync(resolve('node_modules'), at('node_modules'), 'junction');
  fs.writeFileSync(at('package-lock.json'), '{}');
  server = createServer((request, response) => {
    requests.push(request.url);
    answer(response, request.url);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));

  await run([
    '-e',
    `require('fs').writeFileSync('tone.mp3', require('./scripts/audio/mp3').mp3Of(
      require('./scripts/audio/tone').toneFrames(40)))`,
  ]);
  tone = read('tone.mp3');
  const clip = { source: 'tone.mp3', sha256: sha256(tone) };
  const list = {
    adhan_notification: { ...clip, fromSeconds: 1, toSeconds: 35 },
    ruku: { ...clip, fromSeconds: 2, toSeconds: 5 },
    '1:1': { ...clip, source: 'basmala.mp3' },
    iqama: null,
  };
  fs.writeFileSync(at('scripts/audio/clips.json'), JSON.stringify(list));
});

beforeEach(() => {
  requests = [];
  answer = (response) => response.end(tone);
  for (const folder of ['generated/clips', 'mirror', 'recitation-host']) {
    fs.rmSync(at(folder), { recursive: true, force: true });
  }
});

afterAll(() => {
  server.close().closeAllConnections();
  fs.rmSync(root, { recursive: true });
});

describe('the clips', () => {
  const bundledKeys = () =>
    [...`${read('generated/clips/index.ts')}`.matchAll(/([\w:]+)'?: require\('.\/(?!surah)/g)].map(
      ([, key]) => key,
    );

  test('are fetched once, cut, and bundled without the empty slots', async () => {
    expect(await content({ RELEASE: '1' })).toEqual({ failed: false, stdout: '', stderr: '' });
    expect(bundledKeys()).toEqual(['beep', 'adhan_notification', 'ruku', '1:1']);
    const rukuSeconds = (read('generated/clips/ruku.mp3').length / FRAME_BYTES) * FRAME_SECONDS;
    expect(rukuSeconds).toBeGreaterThanOrEqual(3);
    expect(rukuSeconds).toBeLessThan(3 + 2 * FRAME_SECONDS);

    const wav = read('generated/clips/adhan_notification.wav');
    const [format, bytesPerSecond, bytes] = [20, 28, 40].map((offset) => wav.readUInt32LE(offset));
    expect(format).toBe(0x10001); // linear PCM, one channel
    expect(bytes / bytesPerSecond).toBeCloseTo(29.9, 1);

    requests = [];
    await content();
    expect(requests).toEqual([]);
  });

  test('come from the mirror, and not the network, where there is one', async () => {
    for (const name of ['tone.mp3', 'basmala.mp3']) fs.cpSync(at('tone.mp3'), at('mirror', name));
    expect((await content()).stderr).toBe('');
    expect(bundledKeys()).toContain('ruku');
    expect(requests).toEqual([]);
  });

  test.each([
    ['hangs up', (response) => response.destroy(), /fetch failed/],
    ['never answers', () => {}, /no answer/],
    ['sends a login page', (response) => response.end('<html>Sign in</html>'), /wrong checksum/],
  ])('are left out, with the reason, when the server %s', async (_, fault, reason) => {
    answer = fault;
    const { failed, stderr } = await content();
    expect(failed).toBe(false);
    expect(stderr).toContain('3 of 3 recordings are missing');
    expect(stderr).toMatch(reason);
    expect(fs.readdirSync(at('generated/clips'))).toEqual(['beep.wav', 'index.ts']);
    expect(bundledKeys()).toEqual(['beep']);
  });

  test('never pass as complete when one is missing, and a release refuses', async () => {
    answer = (response, url) =>
      url === '/basmala.mp3' ? response.writeHead(404).end() : response.end(tone);
    expect((await content()).stderr).toMatch(/1 of 3 .*basmala.mp3 \(HTTP 404\)/);
    expect(bundledKeys()).toEqual(['beep', 'adhan_notification', 'ruku']);

    const release = await content({ RELEASE: '1' });
    expect(release).toMatchObject({ failed: true, stderr: expect.stringContaining('release') });

    answer = (response) => response.end(tone);
    expect((await content()).stderr).toBe('');
    expect(bundledKeys()).toContain('1:1');
  });
});

describe('the recitation host folder', () => {
  const timingsOf = (name) => JSON.parse(read(`recitation-host/ibrahim-al-akhdar/${name}.json`));
  const seconds = (frames) => Number((frames * FRAME_SECONDS).toFixed(3));

  // Ayah N has 10 × N frames, after a tag and an encoder's header that must both be dropped.
  function sendAyah(response, url) {
    const header = Buffer.from(tone.subarray(0, FRAME_BYTES));
    header.write('Info', 13);
    const tag = Buffer.from('ID3\x03\0\0\0\0\0\x04\0\0\0\0', 'latin1');
    const frames = 10 * Number(url.slice(-7, -4));
    response.end(Buffer.concat([tag, header, tone.subarray(0, frames * FRAME_BYTES)]));
  }

  test('has exact timings, with the basmala before every surah but 1 and 9', async () => {
    answer = sendAyah;
    expect((await recitation('1,', '9', '107 - 108')).failed).toBe(false);
    expect(timingsOf('108')).toEqual({
      bytes: 70 * FRAME_BYTES,
      seconds: seconds(70),
      starts: [0, seconds(20), seconds(40)],
    });
    expect(read('recitation-host/ibrahim-al-akhdar/108.mp3')).toHaveLength(70 * FRAME_BYTES);
    expect(timingsOf('107').starts).toHaveLength(7);
    expect(timingsOf('001').starts[1]).toBe(seconds(10));
    expect(timingsOf('009').starts[1]).toBe(seconds(10));
  });

  test('holds no surah with a bad ayah, and goes on where it stopped', async () => {
    answer = (response, url) =>
      url.endsWith('108002.mp3') ? response.end('<html>') : sendAyah(response, url);
    const broken = await recitation('103', '108');
    expect(broken).toMatchObject({ failed: true, stderr: expect.stringContaining('not an MP3') });
    expect(fs.readdirSync(at('recitation-host/ibrahim-al-akhdar'))).toEqual([
      '103.json',
      '103.mp3',
    ]);

    answer = sendAyah;
    requests = [];
    await recitation('103', '108');
    expect(timingsOf('108').starts).toHaveLength(3);
    expect(requests.join()).not.toContain('103001');
  });

  test.each(['115', '9-3', 'yasin'])('refuses "%s" before it fetches anything', async (word) => {
    const { failed, stderr } = await recitation('1', word);
    expect(failed).toBe(true);
    expect(stderr).toContain(`"${word}" is not a surah`);
    expect(requests).toEqual([]);
  });
});
