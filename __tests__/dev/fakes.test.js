import { render, screen, userEvent } from '@testing-library/react-native';
import { createFakeAdapters } from '../../dev/fakes';
import { readSpokenWords } from '../../dev/spokenAudio.mjs';

const theme = { colors: {}, isDark: false };

async function renderPicker(mode, value) {
  const { DateTimePicker } = createFakeAdapters();
  const onChange = jest.fn();
  await render(<DateTimePicker {...{ mode, value, onChange, theme }} accessibilityLabel="Due" />);
  return onChange;
}

test('the upload part of a recording carries the words that were set', async () => {
  const { recorder, fileStore } = createFakeAdapters();
  recorder.setWords('water the plants');
  await recorder.start({});

  const file = await fileStore.createUploadPart((await recorder.stop()).fileName);

  expect(readSpokenWords(new Uint8Array(await file.arrayBuffer()))).toBe('water the plants');
});

test('an alarm rings once the clock reaches its time', async () => {
  const { notifier, clock } = createFakeAdapters({ now: '2027-01-10T14:59:00Z' });
  await notifier.schedule({ id: 'stretch', kind: 'alarm', fireAt: '2027-01-10T15:00:00Z' });

  clock.advance(60_000);
  notifier.fireDueAlerts();

  expect(notifier.getRingingAlarm()).toMatchObject({ id: 'stretch' });
});

test('the date picker reports the pressed day of another month', async () => {
  const onChange = await renderPicker('date', '2027-01-10');

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
  await userEvent.press(screen.getByRole('button', { name: 'February 3, 2027' }));

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

test('the time picker reports 12 AM as hour 00', async () => {
  const onChange = await renderPicker('time', '12:30');

  await userEvent.press(screen.getByRole('radio', { name: 'AM' }));

  expect(onChange).toHaveBeenCalledWith('00:30');
});
