import { expect, test } from './support';
import { movements } from '../src/catalog';
import { buildRoutine, itemNames, pickMovements } from './support/routines';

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

test('nothing on Routine Detail takes away what she built', async ({ phone }) => {
  await buildRoutine(phone, 'Mine', THREE);
  await phone.tap(/^Mine,/);
  await phone.tap('Swap Chin tuck');
  await phone.tap(/^Never suggest this/);
  await phone.tap('Make it no-floor');
  await phone.tap('Undo');
  await expect.poll(() => itemNames(phone)).toEqual(THREE);

  await phone.tap('Make it no-floor');
  await phone.tap('More: Chin tuck');
  await expect(phone.control('Undo')).toBeHidden();
});
