import { fireEvent, screen } from '@testing-library/react-native';

import { TodayScreen } from '@/components/today/TodayScreen';
import { renderInApp } from '@/tests/support/renderInApp';
import { PLACES } from '@/tests/support/returningUser';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

test('a phone in Casablanca with old zone rules is asked which clock is right', async () => {
  await renderInApp(<TodayScreen />, {
    records: { place: PLACES.casablanca, calculation: { method: 'Morocco' } },
    services: {
      clock: { now: () => Date.parse('2027-01-06T10:00Z') },
      region: {
        read: () => ({ languageCodes: ['en'], uses24Hours: true, zoneName: 'Africa/Casablanca' }),
        offsetsOf: () => () => 60,
      },
    },
  });
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('12:41');
  expect(screen.getByText('10:00 (app)')).toBeTruthy();
  fireEvent.press(screen.getByText('11:00 (device)'));
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('13:41');
  expect(screen.queryByText('Which is the local time now?')).toBeNull();
});
