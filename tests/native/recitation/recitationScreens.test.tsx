import { act, fireEvent, screen } from '@testing-library/react-native';

import { OfflineSurahs } from '@/components/recitation/OfflineSurahs';
import { RecitationBar } from '@/components/recitation/RecitationBar';
import { Button } from '@/components/ui/Button';
import { useRecitation } from '@/hooks/useRecitation';
import { useStore } from '@/providers/StoreProvider';
import { fakeSounds } from '@/tests/support/fakeSounds';
import { renderInApp } from '@/tests/support/renderInApp';

import { disk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const TIMINGS = { bytes: 250_000, seconds: 30, starts: [0, 10, 20] };
const host = {
  audioUrl: ({ surah }) => `https://audio.example/${surah}.mp3`,
  timingsText: async () => JSON.stringify(TIMINGS),
};
const onRender = jest.fn();

function Reader() {
  const recitation = useRecitation(110);
  onRender();
  return <RecitationBar recitation={recitation} />;
}

function Eraser() {
  return <Button label="Erase" onPress={useStore().erase} />;
}

async function show(element, services = {}) {
  const { sounds, played } = fakeSounds();
  await renderInApp(
    <>
      {element}
      <Eraser />
    </>,
    { services: { sounds, recitationHost: host, bundledRecitation: () => undefined, ...services } },
  );
  return played;
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const serve = (play) => act(async () => play(disk.transfers.at(-1)));
const whole = ({ send, end }) => (send(TIMINGS.bytes), end());

beforeEach(() => disk.reset());

test('streams behind the lock screen, spares the reader the clock, and stops on leaving', async () => {
  const played = await show(<Reader />);
  await press('Play recitation');
  const [{ source, options }] = played;
  expect(source).toEqual({ uri: 'https://audio.example/110.mp3' });
  expect(options.lockScreen).toEqual({ title: 'An-Nasr', artist: 'Ibrahim Al-Akhdar' });

  act(() => options.onProgress(10.2));
  onRender.mockClear();
  act(() => options.onProgress(14));
  expect(screen.getByText('Verse 2 of 3')).toBeTruthy();
  expect(screen.getByText('0:14')).toBeTruthy();
  expect(onRender).not.toHaveBeenCalled();

  await act(async () => screen.unmount());
  expect(played[0].outcome).toBe('stopped');
});

test('without a host a bundled surah plays', async () => {
  const played = await show(<Reader />, {
    recitationHost: undefined,
    bundledRecitation: () => ({ load: async () => ({ source: 7, timings: TIMINGS }) }),
  });
  await press('Play recitation');
  expect(played[0].source).toBe(7);
});

test('without a host any other shows the toast, and offers no download', async () => {
  await show(<Reader />, { recitationHost: undefined });
  await press('Play recitation');
  expect(screen.getByText('Audio unavailable')).toBeTruthy();
  expect(screen.queryByLabelText('Download this surah')).toBeNull();
});

test('a download shows progress, is cancelled, fails, is retried, plays and is deleted', async () => {
  await show(<Reader />);
  await press('Download this surah');
  await serve(({ send }) => send(100_000));
  expect(screen.getByText('Downloading… 40%')).toBeTruthy();
  await press('Cancel the download of An-Nasr');
  expect(disk.names()).toEqual([]);

  await press('Download this surah');
  await serve(({ reject }) => reject(new Error('reset')));
  expect(screen.getByText(/Download failed/)).toBeTruthy();
  await press('Download An-Nasr again');
  await serve(whole);
  expect(screen.getByLabelText('Available offline')).toBeTruthy();

  screen.unmount();
  const played = await show(<Reader />, { recitationHost: undefined });
  await press('Play recitation');
  expect(played[0].source.uri).toMatch(/^file:.*110\.mp3$/);

  screen.unmount();
  await show(<OfflineSurahs />);
  expect(screen.getByText('110. An-Nasr')).toBeTruthy();
  expect(screen.getByText('0.3 MB')).toBeTruthy();
  await press('Delete the audio of An-Nasr');
  await press('Delete');
  expect(screen.getByText('No downloads')).toBeTruthy();
  expect(disk.names()).toEqual([]);
});

describe('"Delete my data" leaves no file', () => {
  test('with a download under way, even one that runs on', async () => {
    await show(<Reader />);
    await press('Download this surah');
    await serve((transfer) => Object.assign(transfer, { heedsAbort: false }).send(1000));
    await press('Erase');
    expect(disk.transfers[0].signal.aborted).toBe(true);
    await serve(({ send, end }) => (send(TIMINGS.bytes - 1000), end()));
    expect([disk.names(), disk.folders.size]).toEqual([[], 0]);
  });

  test('after a restart in which the downloads were never opened', async () => {
    await show(<Reader />);
    await press('Download this surah');
    await serve(whole);
    screen.unmount();
    expect(disk.names()).toHaveLength(2);

    await show(null);
    await press('Erase');
    expect([disk.names(), disk.folders.size]).toEqual([[], 0]);
  });
});
