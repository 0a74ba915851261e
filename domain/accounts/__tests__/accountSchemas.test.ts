import { handleSchema, websiteSchema } from '@/domain/accounts/accountSchemas';

test.each(['ana_b', 'Ana_B ', '@ana_b', ' @ANA_B', 'ａｎａ_ｂ'])('reads the handle %j as ana_b', (text) => {
  expect(handleSchema.parse(text)).toBe('ana_b');
});

test.each([
  ['ab', 'A handle has 3 to 30 characters.'],
  ['a'.repeat(31), 'A handle has 3 to 30 characters.'],
  ['ana b', 'Use only the letters a–z, numbers and underscores.'],
  ['zoë', 'Use only the letters a–z, numbers and underscores.'],
])('refuses the handle %j with its reason', (text, expectedMessage) => {
  expect(handleSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  [' Example.COM/Work ', 'https://example.com/Work'],
  ['HTTP://example.com', 'http://example.com'],
  ['', ''],
])('reads the website %j as %j', (text, expectedUrl) => {
  expect(websiteSchema.parse(text)).toBe(expectedUrl);
});

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'two words.com', 'bank.com@other.com', 'localhost'])(
  'refuses the website %j',
  (text) => {
    expect(websiteSchema.safeParse(text).success).toBe(false);
  },
);
