import { fireEvent, screen } from '@testing-library/react-native';

import { DateStepper } from '@/components/times/DateStepper';
import { renderInApp } from '@/tests/support/renderInApp';

test('a date is picked from the calendar, in the stored language', async () => {
  // The sheet's motion would otherwise end after the test.
  jest.useFakeTimers();
  const onChange = jest.fn();
  await renderInApp(<DateStepper date="2027-01-06" onChange={onChange} />, {
    records: { preferences: { language: 'fr' } },
  });
  fireEvent.press(screen.getByText('Mercredi 6 janvier 2027'));
  fireEvent.press(screen.getByLabelText('Mois suivant'));
  fireEvent.press(screen.getByLabelText('lundi 8 février 2027'));
  expect(onChange).toHaveBeenCalledWith('2027-02-08');
});
