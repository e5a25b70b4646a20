import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { TranslationPicker } from '@/components/quran/TranslationPicker';
import { VerseScroll } from '@/components/quran/VerseScroll';
import { surahOf } from '@/src/core/domain/quran/surahs';
import { renderInApp } from '@/tests/support/renderInApp';

const verses = Array.from({ length: 286 }, (_, index) => ({
  surah: 2,
  ayah: index + 1,
  arabic: 'ا'.repeat(50 + ((index * 37) % 400)),
  translation: `Meaning ${index + 1}`,
}));

async function openAt(ayah) {
  const onAyahInView = jest.fn();
  await renderInApp(
    <VerseScroll
      surah={surahOf(2)}
      text={{ basmala: '', verses }}
      openAt={ayah}
      recitedAyah={null}
      onAyahInView={onAyahInView}
      onActions={jest.fn()}
    />,
  );
  return { onAyahInView, list: screen.getByTestId('verses') };
}

const drawn = () =>
  screen.getAllByText(/^Meaning/).map((text) => Number(text.children[0].slice(8)));
const scrollTo = (list, y) => fireEvent.scroll(list, { nativeEvent: { contentOffset: { y } } });

describe('on a phone', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => jest.useRealTimers());

  test.each([255, 282, 286])('the first commit is already scrolled to 2:%i', async (ayah) => {
    const { list } = await openAt(ayah);
    const [space] = list.findAll(
      (node) => node.type === 'View' && node.props.collapsable === false,
    );
    const above = StyleSheet.flatten(space.props.style).height;
    expect(above).toBeGreaterThan(100 * ayah);
    expect(list.props.contentOffset.y).toBe(above + 1);
    expect(list.props.maintainVisibleContentPosition).toEqual({ minIndexForVisible: 0 });
    expect(drawn()[0]).toBe(ayah);

    await act(async () => jest.advanceTimersByTime(1000));
    expect(drawn()).toEqual(expect.arrayContaining([ayah - 1, ayah]));
    expect(list.props.contentOffset.y).toBe(above + 1);
  });

  test('reading through the surah keeps few verses drawn', async () => {
    const { list, onAyahInView } = await openAt(1);
    for (let y = 100; y < 60_000; y += 1500) {
      scrollTo(list, y);
      expect(drawn()).toContain(onAyahInView.mock.lastCall[0]);
      expect(drawn().length).toBeLessThan(25);
    }
    expect(drawn()[0]).toBeGreaterThan(10);
  });
});

test('the picker says why Portuguese gets English, and keeps a choice', async () => {
  jest.useFakeTimers();
  const { storage } = await renderInApp(<TranslationPicker />, {
    records: { preferences: { language: 'pt' } },
  });
  fireEvent.press(screen.getByText('English · Saheeh International'));
  expect(screen.getByText(/tradução confiável em português/)).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText(/Español/)));
  expect(JSON.parse(storage.entries.get('prayer-guide/translation')).data).toBe('es-garcia');
});
