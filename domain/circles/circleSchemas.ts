import { MAX_CIRCLE_NAME_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';

export const circleNameSchema = createTextSchema('A name', MAX_CIRCLE_NAME_LENGTH).min(1, 'Enter a name.');

/** Only the circle's owner receives it. */
export interface CircleView {
  id: string;
  name: string;
  memberCount: number;
}
