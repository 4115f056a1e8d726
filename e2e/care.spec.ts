/** What to go easy on: asking it, and what it changes. */
import { expect, test } from './support';
import { openRoutine } from './support/routines';
import { builtinRoutines, itemMovement } from '../src/catalog';

const QUESTION = 'Anything to go easy on?';
const avoidedForKnees = ({ items }) =>
  items.map(itemMovement).filter(({ avoid }) => avoid.includes('knees'));
const KNEELING = builtinRoutines.find(
  (routine) =>
    !routine.premium && routine.items.length > 6 && avoidedForKnees(routine).length === 2
);

async function choose(phone, concern) {
  await phone.tap(concern, 'checkbox');
  await phone.tap('Got it');
}

async function reachStepThree(phone) {
  await phone.install();
  await phone.tap(/^Ease stiffness/, 'radio');
  await phone.tap('Next');
  await phone.tap('Hips', 'checkbox');
  await phone.tap('Next');
}

test('onboarding asks in plain sight, and a routine then shows what changed', async ({
  phone,
}) => {
  await reachStepThree(phone);
  await expect(phone.control('Nothing', 'checkbox')).toBeInViewport();
  await expect(phone.control('Dizziness', 'checkbox')).toBeInViewport();
  await phone.tap('Knees', 'checkbox');
  await expect(phone.text(/locks, gives way or swells/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Got it');
  await phone.tap('See my routine');
  await expect(phone.control('Start')).toBeVisible();
  await expect(phone.control(QUESTION)).toBeHidden();

  await phone.reopen();
  await phone.openTab('Browse');
  await openRoutine(phone, KNEELING.title);
  await expect(phone.text('2 movements changed for your knees.')).toBeVisible();
  for (const { name } of avoidedForKnees(KNEELING)) {
    await expect(phone.text(`Instead of ${name}`)).toBeVisible();
  }
});

test('balance turns "No floor" on, and she can turn it off', async ({ phone }) => {
  await reachStepThree(phone);
  await choose(phone, 'Balance');
  await expect(phone.control('No floor', 'switch')).toBeChecked();
  await phone.tap('No floor', 'switch');
  await phone.tap('See my routine');
  await phone.tap('Change focus');
  await phone.tap('Next');
  await phone.tap('Next');
  await expect(phone.control('No floor', 'switch')).not.toBeChecked();
  await expect(phone.control('Balance', 'checkbox')).toBeChecked();
});

test('after Skip, Today asks until she dismisses it', async ({ phone }) => {
  await phone.openToday();
  await phone.reopen();
  await phone.tap('Dismiss the question');
  await phone.reopen();
  await expect(phone.control('Start')).toBeVisible();
  await expect(phone.control(QUESTION)).toBeHidden();
});

test('an answer on Today stays readable in Settings, and is reviewed after three months', async ({
  phone,
  page,
}) => {
  await phone.openToday();
  await phone.tap(QUESTION);
  await expect(phone.text(/stays on this phone/)).toBeVisible();
  await choose(phone, 'Pregnancy');
  await phone.tap('Done');
  await phone.openTab('Settings');
  await phone.tap('What to go easy on, 1 choice');
  await expect(phone.text(/ask your midwife or doctor first/)).toBeVisible();
  await phone.expectAccessible();

  await page.clock.setSystemTime('2027-04-20T09:00:00Z');
  await phone.reopen();
  await expect(phone.text('Do your choices still apply?')).toBeVisible();
  await expect(phone.text(/pregnan/i)).toHaveCount(0);
  await phone.tap('They still apply');
  await expect(phone.text('Do your choices still apply?')).toBeHidden();
});
