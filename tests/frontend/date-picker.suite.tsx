import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@tuleruta/contract/calendar';
import { NativeModules, Platform } from 'react-native';
import { listRides, listSkippedDates } from '../backend/rides/support';
import { createDailyCarpool, pressControl, renderApp } from './support/app';

async function pickDate(fieldName, date) {
  const timestamp = new Date(`${date}T12:00:00`).getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await pressControl(fieldName);
    return;
  }
  await pressControl(fieldName);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await pressControl('Done');
}

test("a range is skipped with the platform's date picker", async () => {
  const { rider } = await createDailyCarpool();
  const [{ date: today }] = await listRides(rider);
  const expectedDates = [addDays(today, 3), addDays(today, 4)];
  await renderApp(rider, '/week');
  await pressControl(/^Skip several days/);
  await pickDate(/^First day off/, expectedDates[0]);
  await pickDate(/^Last day off/, expectedDates[1]);
  await pressControl('Skip these days');
  await screen.findByText('Skipped dates');
  expect(await listSkippedDates(rider)).toEqual(expectedDates);
});
