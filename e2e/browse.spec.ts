import { expect, test } from './support';
import { builtinRoutines, itemMovement } from '../src/catalog';
import { buildRoutine, itemNames, openRoutine } from './support/routines';

const hasFloorItem = ({ items }) => items.some((item) => itemMovement(item).needsFloor);
const floorRoutine = builtinRoutines.find(
  (routine) => hasFloorItem(routine) && !routine.premium
);
const neck = builtinRoutines.find(({ title }) => title === 'Neck and shoulders');

test.beforeEach(({ phone }) => phone.openToday());

test('Acceptance 2: Filter', async ({ phone }) => {
  const wanted = builtinRoutines
    .filter((routine) => !hasFloorItem(routine))
    .map(({ title }) => title);
  await phone.openTab('Browse');
  await phone.tap('No floor needed', 'switch');
  await expect(phone.text(`${wanted.length} routines`)).toBeVisible();
  await phone.expectAccessible();

  const rows = await phone.scrollThrough(phone.control(/ min · /));
  expect(rows.map((row) => row.replace(/, \d+ min.*/, '')).sort()).toEqual(wanted.sort());
});

test('with nothing found, clearing the filters brings everything back', async ({
  phone,
}) => {
  await phone.openTab('Browse');
  await phone.tap('Feet', 'checkbox');
  await phone.tap('No floor needed', 'switch');
  await phone.control('Search routines', 'searchbox').pressSequentially('clamshell');
  await expect(phone.text('No routines match — clear filters')).toBeVisible();
  await expect(phone.control('Search routines', 'searchbox')).toBeFocused();

  await phone.tap('Clear filters');
  await expect(phone.text(`${builtinRoutines.length} routines`)).toBeVisible();
});

test('"Clear filters" returns to her own no-floor answer', async ({ phone }) => {
  await phone.tap('Change focus');
  await phone.tap('Next');
  await phone.tap('Next');
  await phone.tap(/^No floor/, 'switch');
  await phone.tap('See my routine');
  await phone.openTab('Browse');
  await phone.tap('No floor needed', 'switch');
  await phone.control('Search routines', 'searchbox').fill('xyzzy');
  await phone.tap('Clear filters');
  await expect(phone.control('No floor needed', 'switch')).toBeChecked();
  await expect(phone.control('Search routines', 'searchbox')).toHaveValue('');
});

test('a group lists its routines, and its chip or the back button leads out', async ({
  phone,
}) => {
  await phone.openTab('Browse');
  await phone.tap('Women’s health');
  await expect(phone.control(/^Period days,/)).toBeInViewport();
  await phone.tap('Women’s health', 'checkbox');
  await phone.tap('Desk and screen');
  await expect(phone.control(/^Desk break,/)).toBeInViewport();
  await phone.pressSystemBack();
  await expect(phone.control('Desk and screen')).toBeVisible();
});

test('a routine found by length and place opens in that place', async ({ phone }) => {
  await phone.openTab('Browse');
  await phone.tap('More filters');
  await phone.tap('5 min', 'radio');
  await phone.tap('At my desk', 'radio');
  await phone.expectAccessible();
  await phone.tap(/^Show \d+ routines/);
  await expect(phone.control('No floor needed', 'switch')).toBeChecked();
  await phone.tap(new RegExp(`^${neck.title}, 5 min`));
  await expect(phone.control('Start')).toBeVisible();
  await expect(phone.text('At my desk')).toBeVisible();
});

test('her own floor routine is never hidden without a word', async ({ phone }) => {
  await phone.openTab('Browse');
  await phone.tap('No floor needed', 'switch');

  await buildRoutine(phone, 'Sunday', ['Bridge']);
  await expect(
    phone.text('“Sunday” is hidden by the “No floor needed” filter.').first()
  ).toBeInViewport();
  await phone.tap('Show it');
  await expect(phone.control(/^Sunday, Yours/)).toBeInViewport();
});

test('targets stop at their limits, the length follows, and changes last until reset', async ({
  phone,
}) => {
  const { name } = itemMovement(
    neck.items.find((item) => item.targetType === 'seconds' && itemMovement(item).sided)
  );
  await openRoutine(phone, neck.title);
  await expect(phone.text(/^5 min$/)).toBeVisible();
  await phone.expectAccessible();
  while (await phone.control(`More: ${name}`).isEnabled()) {
    await phone.tap(`More: ${name}`);
  }
  await expect(phone.control(name, 'group')).toContainText('120 s');
  await expect(phone.text(/^[89] min$/)).toBeVisible();
  await phone.tap(`Side for ${name}: Both sides`);

  await phone.reopen();
  await openRoutine(phone, neck.title);
  await expect(phone.control(`Side for ${name}: Left only`)).toBeVisible();
  await phone.tap('Reset');
  await expect(phone.text(/^5 min$/)).toBeVisible();
});

test('a floor routine becomes no-floor in one tap, and Browse follows', async ({
  phone,
}) => {
  await openRoutine(phone, floorRoutine.title);
  await phone.tap('Make it no-floor');
  const { name } = floorRoutine.items
    .map(itemMovement)
    .find(({ needsFloor }) => needsFloor);
  await expect(phone.text(`Instead of ${name}`)).toBeVisible();
  expect(await itemNames(phone)).not.toContain(name);

  await phone.tap('Back');
  await phone.tap('No floor needed', 'switch');
  await expect(phone.control(new RegExp(`^${floorRoutine.title},`))).toBeVisible();
});

test('she swaps one movement and leaves another out for good', async ({ phone }) => {
  const [first, second] = neck.items.map((item) => itemMovement(item).name);
  await openRoutine(phone, neck.title);
  await phone.tap(`Swap ${first}`);
  await phone.expectAccessible();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /, / })
    .first()
    .click();
  await expect.poll(() => itemNames(phone)).not.toContain(first);

  await phone.tap(`Swap ${second}`);
  await phone.tap(/^Never suggest this/);
  await expect.poll(() => itemNames(phone)).not.toContain(second);
  await phone.tap('Back');
  await phone.openTab('Settings');
  await expect(phone.control('Left-out movements, 1 movement')).toBeVisible();
});
