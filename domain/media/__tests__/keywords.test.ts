import { keywordsSchema, parseKeywords } from '@/domain/media/mediaSchemas';

test('splits, trims and deduplicates typed keywords', () => {
  expect(parseKeywords(' #Street #street,  Black  and White ,Cafe\u0301,')).toEqual([
    'street',
    'black and white',
    'café',
  ]);
});

test('counts an emoji as one character', () => {
  expect(keywordsSchema.safeParse(['📷'.repeat(50)]).success).toBe(true);
});

test('refuses a 31st keyword', () => {
  const keywords = Array.from({ length: 31 }, (_, index) => `keyword ${index}`);

  expect(keywordsSchema.safeParse(keywords).error.issues[0].message).toBe('Add up to 30 keywords.');
});
