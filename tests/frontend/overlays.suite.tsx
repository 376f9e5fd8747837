// Sheets, dialogs, the system's pickers and the keyboard, rendered without the rest of the app.

import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useRef } from 'react';
import { Modal, NativeModules, Platform, TextInput } from 'react-native';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { TimeField } from '@/components/shared/date-time/time-field';
import { DiscardDialog } from '@/components/shared/discard-dialog';
import { FormScrollView } from '@/components/shared/form-scroll-view';
import { useOverlayAutofocus } from '@/hooks/use-overlay-autofocus';
import { pressControl } from './support/app';

const EXPECTED_MODAL_COUNT = Platform.select({ ios: 1, android: 2 });

const Sheet = (props) => <BottomSheet title="Sheet" onClose={jest.fn()} {...props} />;

const DepartureField = (props) => (
  <TimeField label="Departure" value="07:30" stepMinutes={5} {...props} />
);

function AutofocusedInput() {
  const inputRef = useRef(null);
  return <TextInput ref={inputRef} aria-label="Place" autoFocus={useOverlayAutofocus(inputRef)} />;
}

const mockFocusedInput = (input) =>
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);

function dragSheet(distance) {
  const title = screen.getByText('Sheet');
  fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
}

test('a dialog inside a sheet is not a second Modal on iOS', async () => {
  await renderAsync(<Sheet hasUnsavedChanges />);

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(EXPECTED_MODAL_COUNT);
});

test('a dialog that opens beside a sheet is not a second Modal on iOS', async () => {
  const Overlays = ({ hasDialog }) => (
    <>
      <Sheet />
      {hasDialog && <DiscardDialog />}
    </>
  );
  await renderAsync(<Overlays />);

  await screen.rerenderAsync(<Overlays hasDialog />);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(EXPECTED_MODAL_COUNT);
});

test.each(['requestClose', 'accessibilityEscape'])('%s closes a sheet', async (eventName) => {
  const onClose = jest.fn();
  await renderAsync(<Sheet onClose={onClose} />);

  fireEvent(screen.getByText('Sheet'), eventName);

  expect(onClose).toHaveBeenCalled();
});

test.each([
  { distance: 100, expectedCloseCount: 1 },
  { distance: 20, expectedCloseCount: 0 },
  { distance: -100, expectedCloseCount: 0 },
])(
  'a sheet dragged by $distance closes $expectedCloseCount times',
  async ({ distance, expectedCloseCount }) => {
    const onClose = jest.fn();
    await renderAsync(<Sheet onClose={onClose} />);

    dragSheet(distance);

    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  },
);

test('a sheet with unsaved changes asks before a drag closes it', async () => {
  const onClose = jest.fn();
  await renderAsync(<Sheet hasUnsavedChanges onClose={onClose} />);

  dragSheet(100);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet closes the keyboard of the input that it covers', async () => {
  const input = { blur: jest.fn(), measureLayout: jest.fn() };
  mockFocusedInput(input);

  await renderAsync(<Sheet />);

  expect(input.blur).toHaveBeenCalled();
});

test.each([
  { inputTop: 500, expectedCalls: [[{ y: 322, animated: false }]] },
  { inputTop: 100, expectedCalls: [] },
])(
  'a form that shrinks to 300 keeps an input at $inputTop in view',
  async ({ inputTop, expectedCalls }) => {
    const scrollViewRef = { current: null };
    await renderAsync(<FormScrollView ref={scrollViewRef} testID="form" />);
    const scrollView = Object.assign(scrollViewRef.current, {
      getNativeScrollRef: () => ({}),
      scrollTo: jest.fn(),
    });
    mockFocusedInput({ measureLayout: (_ancestor, callback) => callback(0, inputTop, 200, 50) });

    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });

    expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);

if (Platform.OS === 'android') {
  test('an input in an overlay is focused after it mounts, not by autoFocus', async () => {
    await renderAsync(<AutofocusedInput />);

    expect(screen.getByLabelText('Place')).toHaveProp('autoFocus', false);
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  });

  describe('the time dialog', () => {
    const { open: openDialog } = NativeModules.RNCTimePicker;
    let closeDialog;

    beforeEach(async () => {
      openDialog.mockReset().mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
      await renderAsync(<DepartureField onChange={jest.fn()} />);
      await pressControl(/^Departure/);
    });

    test('does not open again when its field re-renders', async () => {
      await screen.rerenderAsync(<DepartureField onChange={jest.fn()} />);

      expect(openDialog).toHaveBeenCalledTimes(1);
    });

    test('reports its time to the latest onChange', async () => {
      const onChange = jest.fn();
      await screen.rerenderAsync(<DepartureField onChange={onChange} />);

      const timestamp = new Date('2024-01-15T22:15:00').getTime();
      await act(async () => closeDialog({ action: 'timeSetAction', timestamp }));

      expect(onChange).toHaveBeenCalledWith('22:15');
    });
  });
} else {
  test('the time wheel reports its time on Done', async () => {
    const onChange = jest.fn();
    await renderAsync(<DepartureField onChange={onChange} />);
    await pressControl(/^Departure/);

    const timestamp = new Date('2024-01-15T22:15:00').getTime();
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
    await pressControl('Done');

    expect(onChange).toHaveBeenCalledWith('22:15');
  });
}
