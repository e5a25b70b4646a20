const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];

/** The stored reminders with the named prayers on, with the adhan at the time unless changed. */
export const choosing = (chosen: Record<string, object>) =>
  Object.fromEntries(
    PRAYERS.map((prayer) => [
      prayer,
      {
        enabled: prayer in chosen,
        sound: 'adhan',
        offsetMin: 0,
        scheduledIds: [],
        ...chosen[prayer],
      },
    ]),
  );

export const ALL_FIVE = choosing(Object.fromEntries(PRAYERS.map((prayer) => [prayer, {}])));
