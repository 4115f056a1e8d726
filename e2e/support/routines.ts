/** Steps through Browse and the builder that several tests share. */

export async function openRoutine(phone, title) {
  await phone.openTab('Browse');
  await phone.control('Search routines', 'searchbox').fill(title);
  await phone.tap(new RegExp(`^${title},`));
}

export async function pickMovements(phone, names) {
  await phone.tap('Add movements');
  for (const name of names) {
    await phone.control('Search movements', 'searchbox').fill(name);
    await phone.tap(new RegExp(`^${name},`), 'checkbox');
  }
  await phone.tap(/^Done/);
}

export async function buildRoutine(phone, title, names) {
  await phone.openTab('Browse');
  await phone.tap('New routine');
  await phone.control('Name', 'textbox').fill(title);
  await pickMovements(phone, names);
  await phone.tap('Save');
}

/** The names of the movements on the screen, in order. */
export const itemNames = (phone) =>
  phone.page
    .getByRole('listitem')
    .getByRole('group')
    .evaluateAll((steppers) => steppers.map(({ ariaLabel }) => ariaLabel));
