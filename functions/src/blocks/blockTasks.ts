import type { BlockPair } from './blockDocuments';
import { revokeIndividualGrants } from './revokeIndividualGrants';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export type BlockTask = { type: 'revokeIndividualGrants' } & BlockPair;

export const blockTaskHandlers: TaskHandlers<BlockTask> = { revokeIndividualGrants };
