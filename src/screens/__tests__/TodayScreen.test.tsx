/** What Today says of her areas and her history. */
import { screen } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';

import { createTestDevice } from '../../../dev/testing/device';
import { launch } from '../../../dev/testing/launch';
import { press, renderApp } from '../../../dev/testing/render';
import { sessionOn } from '../../../dev/testing/sessions';
import { movements } from '../../catalog';
import { shiftDay } from '../../services/time/days';
import { careAnswered } from '../../store/slices/careSlice';
import { answersSaved, profileChanged } from '../../store/slices/profileSlice';
import { sessionStored } from '../../store/slices/sessionsSlice';
import { CONCERNS } from '../../types/care';

const at = '2027-01-07T09:00:00.000Z';
const daysAgo = (days) => shiftDay(new Date().toISOString().slice(0, 10), -days);

async function open(changes, ...actions) {
  const answers = {
    focus: 'unwind',
    areas: ['neck', 'feet'],
    preferredMinutes: 5,
    noFloor: true,
    ...changes,
  };
  const device = createTestDevice();
  const app = await launch(device);
  await app.save(answersSaved({ answers, newId: uuid(), at }), ...actions);
  renderApp(device);
}

const openWithout = (unwanted) =>
  open(
    {},
    profileChanged({
      changes: { leftOut: ['from-a-newer-version', ...unwanted.map(({ id }) => id)] },
      at,
    })
  );

it('says which area is empty, and claims only the other', async () => {
  await openWithout(movements.filter(({ areas }) => areas.includes('feet')));
  expect(await screen.findByText(/nothing to suggest for your feet\./)).toBeOnTheScreen();
  expect(screen.getByText('For your neck, to help you unwind.')).toBeOnTheScreen();
});

it('with everything left out, leads her to bring a movement back', async () => {
  await openWithout(movements);
  await screen.findByText(/nothing to suggest for your neck and feet\./);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await press('See left-out movements');
  await press('Ankle circles, Bring back');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('says when her concerns leave nothing for an area in her place', async () => {
  const concerns = CONCERNS.filter((concern) => concern !== 'pregnant');
  await open({ areas: ['shoulders'], place: 'bed' }, careAnswered({ concerns, at }));
  expect(
    await screen.findByText(/no movement for your shoulders that suits you in bed/)
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('does not call a session of one second a minute', async () => {
  await open({}, sessionStored(sessionOn(daysAgo(0), { activeSeconds: 1 })));
  expect(await screen.findByText('You took a moment for yourself.')).toBeOnTheScreen();
});

it('shows what it has learnt and her last note', async () => {
  const session = sessionOn(daysAgo(1), { effort: 'easy', note: 'Left calf is tight' });
  await open({ preferredMinutes: 15 }, sessionStored(session));
  expect(await screen.findByText(/^A little longer today/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Left calf is tight/ })).toBeOnTheScreen();
});

it('names the pillows that she will need', async () => {
  await open({ areas: ['neck', 'lower_back'], place: 'bed' });
  expect(await screen.findByText(/pillow/i)).toBeOnTheScreen();
});

it('stays in the place that she chose in the preview when she changes the length', async () => {
  await open({ noFloor: false });
  await press('Preview');
  await press('Change place');
  await press(/^Seated/, 'radio');
  await press('Back');
  await press('Just for today');
  await press('10 min', 'radio');
  await press('Done');
  expect(await screen.findByText('Just for today: 10 min, seated')).toBeOnTheScreen();
});
