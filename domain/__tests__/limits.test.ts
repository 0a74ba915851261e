import { handleSchema, profileSchema } from '@/domain/accounts/accountSchemas';
import { albumTitleSchema } from '@/domain/albums/albumSchemas';
import { circleNameSchema } from '@/domain/circles/circleSchemas';
import { commentTextSchema } from '@/domain/engagement/engagement';
import { captionSchema, keywordsSchema } from '@/domain/media/mediaSchemas';
import { messageTextSchema } from '@/domain/messages/messages';
import { audienceSchema } from '@/domain/visibility/audience';

const createText = (length) => '📷'.repeat(length);
const createIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);

describe.each([
  ['a handle', 30, handleSchema, (length) => 'a'.repeat(length)],
  ['a name', 50, profileSchema.shape.displayName, createText],
  ['a bio', 300, profileSchema.shape.bio, createText],
  ['a circle name', 40, circleNameSchema, createText],
  ['an album title', 80, albumTitleSchema, createText],
  ['a caption', 2200, captionSchema, createText],
  ['a comment', 2200, commentTextSchema, createText],
  ['a message', 2200, messageTextSchema, createText],
  ['a keyword', 50, keywordsSchema, (length) => [createText(length)]],
  ['a keyword list', 30, keywordsSchema, createIds],
  [
    'an audience of circles',
    20,
    audienceSchema,
    (count) => ({ privacy: 'circle', circleIds: createIds(count) }),
  ],
  [
    'an audience of individuals',
    200,
    audienceSchema,
    (count) => ({ privacy: 'individuals', accountIds: createIds(count) }),
  ],
])('%s', (_, limit, schema, createInput) => {
  test(`is accepted at ${limit}`, () => {
    expect(schema.safeParse(createInput(limit)).success).toBe(true);
  });

  test('is refused just above, with a message that names the limit', () => {
    expect(schema.safeParse(createInput(limit + 1)).error.issues[0].message).toContain(
      limit.toLocaleString('en-US'),
    );
  });
});
