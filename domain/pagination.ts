import { z } from 'zod';

export const cursorSchema = z.string().min(1).max(500).nullish();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
