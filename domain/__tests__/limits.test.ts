import { createEventValues, createStop } from '@/__tests__/support/eventFixtures';
import { handleSchema, profileSchema, signUpSchema, websiteSchema } from '@/domain/accounts/accountSchemas';
import { albumTitleSchema } from '@/domain/albums/albumSchemas';
import { circleNameSchema } from '@/domain/circles/circleSchemas';
import { commentTextSchema } from '@/domain/engagement/engagement';
import { eventSchema } from '@/domain/events/eventSchemas';
import { liveCommentSchema, newBroadcastSchema } from '@/domain/live/broadcasts';
import { mediaSelectionSchema } from '@/domain/media/mediaChanges';
import {
  altTextSchema,
  captionSchema,
  keywordsSchema,
  locationNameSchema,
} from '@/domain/media/mediaSchemas';
import { watermarkTextSchema } from '@/domain/media/watermark';
import { messageTextSchema } from '@/domain/messages/messages';
import { reportNoteSchema } from '@/domain/reports/reports';
import { searchFiltersSchema } from '@/domain/search/searchSchemas';
import { audienceSchema } from '@/domain/visibility/audience';

const createText = (length) => '📷'.repeat(length);
const createIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);
const createTour = (count) => createEventValues({ kind: 'tour', stops: Array(count).fill(createStop()) });

describe.each([
  ['a handle', 30, handleSchema, (length) => 'a'.repeat(length)],
  ['a name', 50, profileSchema.shape.displayName, createText],
  ['a bio', 300, profileSchema.shape.bio, createText],
  ['a circle name', 40, circleNameSchema, createText],
  ['an album title', 80, albumTitleSchema, createText],
  ['a caption', 2200, captionSchema, createText],
  ['a comment', 2200, commentTextSchema, createText],
  ['a message', 2200, messageTextSchema, createText],
  ['a website', 200, websiteSchema, (length) => 'https://example.com/'.padEnd(length, 'a')],
  ['alt text', 1000, altTextSchema, createText],
  ['a location', 100, locationNameSchema, createText],
  ['a watermark', 60, watermarkTextSchema, createText],
  ['a report’s note', 1000, reportNoteSchema, createText],
  ['a broadcast’s title', 80, newBroadcastSchema.shape.title, createText],
  ['a live comment', 300, liveCommentSchema, createText],
  ['an event’s title', 100, eventSchema.shape.title, createText],
  ['an event’s description', 2200, eventSchema.shape.description, createText],
  ['a venue', 100, eventSchema.shape.stops, (length) => [createStop({ venue: createText(length) })]],
  ['a tour', 200, eventSchema, createTour],
  ['a selection', 200, mediaSelectionSchema, (count) => ({ mediaIds: createIds(count) })],
  ['a search text', 200, searchFiltersSchema, (length) => ({ text: 'a'.repeat(length) })],
  ['a search radius', 500, searchFiltersSchema, (radiusKm) => ({ area: { cityId: '3173435', radiusKm } })],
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

describe.each([
  ['a handle', 3, handleSchema, (length) => 'a'.repeat(length)],
  ['a password', 8, signUpSchema.shape.password, (length) => 'a'.repeat(length)],
  ['a circle name', 1, circleNameSchema, createText],
  ['an album title', 1, albumTitleSchema, createText],
  ['a tour', 2, eventSchema, createTour],
])('%s', (_, minimum, schema, createInput) => {
  test(`is accepted at ${minimum} and refused just below`, () => {
    const results = [minimum, minimum - 1].map((size) => schema.safeParse(createInput(size)).success);

    expect(results).toEqual([true, false]);
  });
});
