import { lastSession, RECENT_SESSIONS, withSession } from '@/src/core/domain/prayer/sessions';

const run = (id, templateId) => ({
  id: String(id),
  templateId,
  mode: 'practice',
  startedAt: Date.UTC(2027, 0, 1, id),
  stepsDone: 1,
});

test('saving a run again replaces it', () => {
  const begun = withSession([run(0, 'isha')], run(1, 'fajr'));
  const further = { ...run(1, 'fajr'), stepsDone: 9 };
  expect(withSession(begun, further)).toEqual([further, run(0, 'isha')]);
});

test('a run that was left before its first step is not the last practice', () => {
  const history = withSession([run(0, 'fajr')], { ...run(1, 'fajr'), stepsDone: 0 });
  expect(lastSession(history, 'fajr')).toEqual(run(0, 'fajr'));
});

test('the history is capped, but keeps the last run of every prayer', () => {
  let history = [run(1, 'witr1'), run(0, 'witr1')];
  for (let id = 2; id < 1000; id++) history = withSession(history, run(id, 'fajr'));
  expect(history).toHaveLength(RECENT_SESSIONS + 1);
  expect(lastSession(history, 'witr1')).toEqual(run(1, 'witr1'));
  expect(lastSession(history, 'fajr')).toEqual(run(999, 'fajr'));
  expect(lastSession(history, 'asr')).toBeUndefined();
});
