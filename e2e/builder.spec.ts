import { expect, test } from './support';
import { builtinRoutines, itemMovement, movements } from '../src/catalog';
import { buildRoutine, itemNames, openRoutine, pickMovements } from './support/routines';

const THREE = ['Chin tuck', 'Side reach', 'Bridge'];

async function openBuilder(phone) {
  await phone.openTab('Browse');
  await phone.tap('New routine');
}

test.beforeEach(({ phone }) => phone.openToday());

test('Acceptance 3: Catalog size', async ({ phone }) => {
  await openBuilder(phone);
  await phone.tap('Add movements');
  await expect(phone.text('96 movements')).toBeVisible();
  await phone.expectAccessible();
  expect(await phone.scrollThrough(phone.control(/, /, 'checkbox'))).toHaveLength(96);
});

test('Acceptance 4: Build', async ({ phone }) => {
  await buildRoutine(phone, '  My <b>three</b> {{x}} ', THREE);
  await phone.tap(/^My <b>three<.b> {{x}}, Yours/);
  await expect.poll(() => itemNames(phone)).toEqual(THREE);

  await phone.tap('Back');
  await phone.tap('New routine');
  await expect(phone.control('Lissom Premium', 'heading')).toBeVisible();
});

test('bad input gets a message at its field, and nothing is lost', async ({ phone }) => {
  await openBuilder(phone);
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Give your routine a name.',
    'Add at least one movement.',
  ]);

  await phone.control('Name', 'textbox').fill('🧘‍♀️'.repeat(41));
  await pickMovements(
    phone,
    movements.slice(0, 21).map(({ name }) => name)
  );
  await expect(phone.text(/^20 movements/)).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveText([
    'A name holds 40 characters. This one has 41.',
  ]);

  await phone.tap('Back');
  await phone.answer('Keep editing');
  await expect(phone.control('Name', 'textbox')).toHaveValue('🧘‍♀️'.repeat(41));
  await phone.tap('Back');
  await phone.answer('Leave');
  await expect(phone.control('New routine')).toBeVisible();
});

test('she reorders by button and by drag, removes, saves and deletes', async ({
  phone,
}) => {
  await buildRoutine(phone, 'Mine', THREE);
  await phone.tap(/^Mine,/);
  await phone.tap('Edit');
  await phone.tap('Move Bridge up');
  await expect
    .poll(() => itemNames(phone))
    .toEqual(['Chin tuck', 'Bridge', 'Side reach']);
  await phone.expectAccessible();

  const handle = phone.control('Drag Chin tuck', 'img');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 24, y + 230, { steps: 10 });
  await phone.page.mouse.up();
  await expect
    .poll(() => itemNames(phone))
    .toEqual(['Bridge', 'Chin tuck', 'Side reach']);

  await phone.tap('Remove Side reach');
  await phone.tap('Save');
  await expect(phone.control('Mine', 'heading')).toBeVisible();
  expect(await itemNames(phone)).toEqual(['Bridge', 'Chin tuck']);

  await phone.tap('Edit');
  await phone.tap('Delete routine');
  await phone.answer('Delete');
  await expect(phone.control('New routine')).toBeVisible();
  await expect(phone.control(/^Mine,/)).toBeHidden();
});

test('what she adds is in view, and a long list scrolls under a drag', async ({
  phone,
}) => {
  await openBuilder(phone);
  await pickMovements(phone, THREE);
  await pickMovements(phone, ['Sphinx']);
  await expect(phone.control('Remove Sphinx')).toBeInViewport();

  const repeat = phone.control('Repeat Side reach').first();
  while (await repeat.isEnabled()) {
    await repeat.click();
  }
  expect(await itemNames(phone)).toEqual([
    'Chin tuck',
    ...Array(17).fill('Side reach'),
    'Bridge',
    'Sphinx',
  ]);

  const { mouse } = phone.page;
  for (const [y, end, position] of [
    [800, 'Add movements', 19],
    [20, 'Name', 0],
  ]) {
    await phone.control('Drag Chin tuck', 'img').hover();
    await mouse.down();
    await mouse.move(340, y, { steps: 10 });
    await expect(phone.page.getByLabel(end, { exact: true })).toBeInViewport();
    await mouse.up();
    await expect
      .poll(async () => (await itemNames(phone)).indexOf('Chin tuck'))
      .toBe(position);
  }
});

test('she starts from a built-in routine in one tap, within the free limit', async ({
  phone,
}) => {
  const { title, items } = builtinRoutines.find(({ premium }) => !premium);
  await openRoutine(phone, title);
  await phone.tap('Make my own from this');
  await phone.tap('Save');
  await expect(phone.control(`${title} (mine)`, 'heading')).toBeInViewport();
  expect(await itemNames(phone)).toEqual(items.map((item) => itemMovement(item).name));

  await phone.tap('Back');
  await phone.tap('Make my own from this, locked');
  await expect(phone.control('Lissom Premium', 'heading')).toBeVisible();
});

test('a name of 40 letters with no space wraps', async ({ phone }) => {
  const name = 'W'.repeat(40);
  const fits = () =>
    phone
      .text(name)
      .evaluate(
        (text) =>
          text.scrollWidth <= text.clientWidth &&
          text.getBoundingClientRect().right <= innerWidth
      );
  await buildRoutine(phone, name, ['Chin tuck']);
  expect(await fits()).toBe(true);
  await phone.tap(new RegExp(`^${name},`));
  await expect(phone.control('Edit')).toBeVisible();
  expect(await fits()).toBe(true);
});

test('a movement that her concern avoids is marked, and hers to add', async ({
  phone,
}) => {
  await phone.openTab('Settings');
  await phone.tap(/go easy on/i);
  await phone.tap('Knees', 'checkbox');
  await phone.tap('Got it');
  await phone.reopen();
  await openBuilder(phone);
  await phone.tap('Add movements');
  await expect(phone.text('96 movements')).toBeVisible();
  await phone.control('Search movements', 'searchbox').fill('balasana');
  await phone.tap(/^Child’s pose, .*, Not suggested for your knees$/, 'checkbox');
  await phone.tap(/^Done/);
  await expect(phone.text('Not suggested for your knees')).toBeVisible();
});

test('nothing on Routine Detail takes away what she built', async ({ phone }) => {
  await buildRoutine(phone, 'Mine', THREE);
  await phone.tap(/^Mine,/);
  await phone.tap('Swap Chin tuck');
  await phone.tap(/^Never suggest this/);
  await phone.tap('Make it no-floor');
  await expect.poll(() => itemNames(phone)).not.toContain('Bridge');
  await phone.tap('Reset');
  await expect.poll(() => itemNames(phone)).toEqual(THREE);
  await expect(phone.text('You left this one out')).toBeVisible();
});
