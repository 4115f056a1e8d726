import { operatorOf, readSettings } from '../settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql://lissom:hush@db.example/lissom',
  SMTP_URL: 'smtps://lissom:hush@mail.example',
  MAIL_FROM: 'Lissom <hello@example.com>',
  AUTH_SECRET: 'a secret that is for tests alone',
  PORT: '8080',
};
const read = (changes) => readSettings({ ...REQUIRED, ...changes });

test.each([
  ['MAIL_FROM', '@'],
  ['MAIL_FROM', 'Lissom <hello@>'],
  ['MAIL_FROM', 'one@example.com, two@example.com'],
  ['SMTP_URL', 'https://lissom:hush@mail.example'],
  ['SMTP_URL', 'smtps://lissom:hush@mail.example:port'],
  ['SMTP_URL', 'smtps://lissom:hush#1@mail.example'],
  ['SMTP_URL', 'smtps://lissom:12/hush@mail.example'],
  ['SMTP_URL', 'smtps://lissom:12?hush@mail.example'],
  ['DATABASE_URL', 'postgresql://lissom:hush#1@db.example/lissom'],
  ['DATABASE_URL', 'postgresql://lissom:12#hush@db.example/lissom'],
])('%s=%s is named, and not quoted', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} (?!.*hush)`));
});

test.each([
  ['MAIL_FROM', 'lissom@localhost'],
  ['SMTP_URL', 'smtp://hello@example.com:hu%23sh@[::1]:587'],
  ['DATABASE_URL', 'postgres:///lissom'],
  ['DATABASE_URL', 'postgresql://lissom@/lissom?host=/var/run/postgresql'],
])('%s=%s is taken', (name, value) => {
  expect(read({ [name]: value })[name]).toBe(value);
});

test('TRUSTED_PROXIES=0 is not the same as leaving it out', () => {
  expect(read({ TRUSTED_PROXIES: '0' }).TRUSTED_PROXIES).toBe(0);
  expect(read({ TRUSTED_PROXIES: '' }).TRUSTED_PROXIES).toBeUndefined();
});

test.each([
  [{ MAIL_FROM: '"Stretch, Ltd" <hi@example.com>' }, 'Stretch, Ltd', 'hi@example.com'],
  [{ MAIL_FROM: 'hi@example.com' }, 'example.com', 'hi@example.com'],
  [{ OPERATOR_NAME: 'Stretch', OPERATOR_CONTACT: '1 High St' }, 'Stretch', '1 High St'],
])('with %j the operator is %s at %s', (changes, name, contact) => {
  expect(operatorOf(read(changes))).toEqual({ name, contact });
});
