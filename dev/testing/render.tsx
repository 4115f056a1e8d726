/** Renders the whole app in Jest. */
import { render, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createTestDevice } from './device';
import { App } from '../../src/App';
import { BrowserDialog } from '../standIns/BrowserDialog';

const TimePicker = ({ label, value, onChange }) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

export function renderApp(device = createTestDevice()) {
  render(<App device={{ TimePicker, ConfirmDialog: BrowserDialog, ...device }} />);
  return device;
}

/** Waits for a control and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
