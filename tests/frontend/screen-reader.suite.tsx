// What the shared components ask of VoiceOver and TalkBack.

import { setTimeout as waitForNextTask } from 'node:timers/promises';
import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/shared/button';
import { LiveText } from '@/components/shared/live-text';
import { ScreenTitle } from '@/components/shared/screen-title';
import { TextField } from '@/components/shared/text-field';
import { ScreenFocusContext } from '@/contexts/screen-focus';

const { announceForAccessibilityWithOptions, sendAccessibilityEvent } =
  jest.mocked(AccessibilityInfo);

const getAnnouncements = () =>
  announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

const TestScreen = ({ isFocused }) => (
  <ScreenFocusContext value={isFocused}>
    <ScreenTitle aria-label="Home" />
    <LiveText>Offline</LiveText>
  </ScreenFocusContext>
);

test('a covered screen is silent', async () => {
  await renderAsync(<TestScreen isFocused={false} />);
  await waitForNextTask();

  expect(getAnnouncements()).toEqual([]);
  expect(sendAccessibilityEvent).not.toHaveBeenCalled();
});

test('a screen moves the focus to its title', async () => {
  await renderAsync(<TestScreen isFocused />);
  await waitForNextTask();

  expect(sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

test('the focus does not move in the task that renders the title, before its native view exists', () => {
  render(<TestScreen isFocused />);

  expect(sendAccessibilityEvent).not.toHaveBeenCalled();
});

test('returning to a screen does not repeat its announcement', async () => {
  await renderAsync(<TestScreen isFocused />);

  await screen.rerenderAsync(<TestScreen isFocused={false} />);
  await screen.rerenderAsync(<TestScreen isFocused />);

  expect(getAnnouncements()).toEqual(['Offline']);
});

test('an error is announced with the label of its field', async () => {
  await renderAsync(<TextField label="Price" value="" error="This is required." />);

  expect(getAnnouncements()).toEqual(['Price: This is required.']);
});

test('a loading button has an explicit label, since Android would name it "busy"', async () => {
  await renderAsync(<Button label="Save" loading />);

  expect(screen.getByRole('button')).toHaveProp('accessibilityLabel', 'Save');
});

test('a loading button ignores a press', async () => {
  const onPress = jest.fn();
  await renderAsync(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
