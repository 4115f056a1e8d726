import { codeSchema, emailSchema } from '../auth';

test.each([
  'her@example.com',
  '  Her@Example.COM\n',
  '\u00a0her@example.com\u200b',
  '\u202aher@example.com\u202c',
  'ｈｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('the address %j is her@example.com', (typed) => {
  expect(emailSchema.parse(typed)).toBe('her@example.com');
});

test.each([
  "first.o'last+yoga@mail.example.co.uk",
  'josé@example.com',
  'her@müller.example',
  'her@example.xn--p1ai',
  'a&b@example.com',
  'अनु@उदाहरण.भारत',
])('the address %j is kept as it is', (address) => {
  expect(emailSchema.parse(address)).toBe(address);
});

test.each([
  ['o’neill@example.com', "o'neill@example.com"],
  ['JOSE\u0301@example.com', 'josé@example.com'],
])('the address %j is %j', (typed, address) => {
  expect(emailSchema.parse(typed)).toBe(address);
});

test.each([
  '',
  'her',
  'her@example',
  'h er@example.com',
  'her@example,com',
  'her..self@example.com',
  'her@example.com.',
  '“her@example.com”',
  'Her <her@example.com>',
  'her@other@example.com',
  'her@example.com, other@example.com',
  'her@example.com\r\nBcc: other@example.com',
  `${'h'.repeat(250)}@example.com`,
])('%j is no address', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});

test.each([
  '012345',
  ' 012 345\n',
  '012-345',
  '012–345',
  '0 1 2\u00a03 4 5',
  '０１２３４５',
])('the code %j is 012345', (pasted) => {
  expect(codeSchema.parse(pasted)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a', 123456])('%j is no code', (pasted) => {
  expect(codeSchema.safeParse(pasted).success).toBe(false);
});
