import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ConfirmDialog } from '../ConfirmDialog';
import { TimePicker } from '../TimePicker';

jest.useFakeTimers();
afterEach(() => {
  Platform.OS = 'ios';
});

const MORNING = new Date('2000-01-15T07:30:00Z');
const EVENING = new Date('2000-01-15T21:05:00Z');

test('the dialog gives either answer, takes system back as no, and stays in landscape', () => {
  const answers = [];
  render(
    <ConfirmDialog
      visible
      title="End now?"
      message="It will not be saved."
      confirmLabel="End"
      cancelLabel="Keep going"
      onConfirm={() => answers.push('yes')}
      onCancel={() => answers.push('no')}
    />
  );
  const modal = screen.UNSAFE_getByType(Modal);
  fireEvent.press(screen.getByText('End'));
  fireEvent.press(screen.getByText('Keep going'));
  fireEvent(modal, 'requestClose');
  expect(answers).toEqual(['yes', 'no', 'no']);
  expect(modal.props.supportedOrientations).toContain('landscape');
});

test('a question asked straight after another stays open', () => {
  const dialog = (title, visible) => <ConfirmDialog title={title} visible={visible} />;
  render(dialog('End now?', true));
  screen.rerender(dialog('End now?', false));
  expect(screen.queryByText('End now?')).toBeNull();
  screen.rerender(dialog('Delete it?', true));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});

test('iOS picks a time in place', () => {
  const onChange = jest.fn();
  render(<TimePicker label="Time" value="07:30" onChange={onChange} />);
  const picker = screen.getByLabelText('Time');
  expect(picker.props).toMatchObject({ date: MORNING.getTime(), timeZoneName: 'UTC' });
  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: EVENING.getTime(), utcOffset: 0 },
  });
  expect(onChange.mock.calls).toEqual([['21:05']]);
});

test('Android picks a time in a dialog', () => {
  Platform.OS = 'android';
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  render(<TimePicker label="Time" value="07:30" onChange={onChange} />);
  fireEvent.press(screen.getByText('7:30 am'));
  const [dialog] = open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: 'time', value: MORNING, timeZoneName: 'UTC' });
  dialog.onValueChange({}, EVENING);
  expect(onChange.mock.calls).toEqual([['21:05']]);
});
