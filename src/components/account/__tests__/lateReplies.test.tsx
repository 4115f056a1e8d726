import { act, fireEvent, screen } from '@testing-library/react-native';

import { deviceWith, diskOf, launch, stateIn } from '../../../../dev/testing/launch';
import { press, renderApp } from '../../../../dev/testing/render';
import { sessionOn } from '../../../../dev/testing/sessions';
import { UNANSWERED } from '../../../services/profile/answers';
import { keepToken } from '../../../services/sync/token';
import { toEdit } from '../../../services/sync/unsent';
import { signedIn } from '../../../store/slices/accountSlice';
import { sessionStored } from '../../../store/slices/sessionsSlice';
import { saveAnswers } from '../../../store/thunks/profile';

const CREDENTIALS = { accountId: 'her', token: 'token' };
let mockApi, device, reply;

jest.mock('../../../services/sync/api', () => ({ createApi: () => mockApi }));

beforeEach(() => {
  const held = () => new Promise((resolve) => (reply = resolve));
  mockApi = {
    requestCode: async () => {},
    signOut: jest.fn(async () => {}),
    verify: held,
    pull: held,
    push: held,
  };
  device = deviceWith({}, { apiUrl: '/api' });
});

test('a code that is accepted after she has left signs nobody in', async () => {
  renderApp(device);
  await press('I already have an account');
  fireEvent.changeText(screen.getByLabelText('Email address'), 'her@example.com');
  await press('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  await press('Sign in');
  await press('Back');
  await act(async () => reply(CREDENTIALS));

  expect(await device.tokenStore.read()).toBeNull();
  expect((await stateIn(diskOf(device))).account.owner).toBeNull();
  expect(mockApi.signOut).toHaveBeenCalled();
});

test('a note that arrives while its session is open shows, so that she does not type over it', async () => {
  const session = sessionOn('2025-03-07');
  const earlier = await launch(device);
  await earlier.save(
    saveAnswers(UNANSWERED),
    sessionStored(session),
    signedIn({ id: 'her', email: 'her@example.com' })
  );
  await earlier.storage.close();
  await keepToken(device.tokenStore, CREDENTIALS);
  renderApp(device);
  await press('History', 'tab');
  await press(/^Stand taller, .*Completed/);
  await screen.findByRole('button', { name: 'Delete session' });

  const sessions = [{ ...toEdit(session), editCount: 2, note: 'From my other phone' }];
  await act(async () => reply({ routines: [], sessions, revision: 1, more: false }));
  expect(screen.getByDisplayValue('From my other phone')).toBeOnTheScreen();
});
