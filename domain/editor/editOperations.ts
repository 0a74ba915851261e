import { z } from 'zod';

export const FILTER_NAMES = [
  'golden',
  'silver',
  'fade',
  'noir',
  'vivid',
  'arctic',
  'sepia',
  'cinema',
  'rose',
  'forest',
  'dusk',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Fractions of the source photo's width and height, so that a crop or a rotation moves nothing on it. */
const sourceRectSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const amountSchema = z.number().min(-1).max(1);

export const editOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('filter'), name: z.enum(FILTER_NAMES), strength: z.number().min(0).max(1) }),
  z.object({
    type: z.literal('adjust'),
    exposure: amountSchema,
    contrast: amountSchema,
    saturation: amountSchema,
    warmth: amountSchema,
  }),
  z.object({ type: z.literal('crop'), rect: sourceRectSchema }),
  z.object({ type: z.literal('rotate'), quarterTurnCount: z.int().min(1).max(3) }),
  z.object({ type: z.literal('resize'), maxEdge: z.int().min(1) }),
  z.object({ type: z.literal('meme'), topText: z.string(), bottomText: z.string() }),
  z.object({ type: z.literal('box'), id: z.string(), color: z.string(), rect: sourceRectSchema }),
  z.object({
    type: z.literal('text'),
    id: z.string(),
    text: z.string(),
    color: z.string(),
    center: sourceRectSchema.pick({ x: true, y: true }),
    /** A fraction of the source photo's shorter edge. */
    fontSize: z.number(),
    /** Clockwise, relative to the source photo. */
    rotationRad: z.number(),
  }),
]);

export type EditOperation = z.infer<typeof editOperationSchema>;
export type OperationOfType<Type extends EditOperation['type']> = Extract<EditOperation, { type: Type }>;

/** A list can hold any number of layers, and one operation of each other type. */
export type Layer = OperationOfType<'text' | 'box'>;

export function isLayer(operation: EditOperation): operation is Layer {
  return 'id' in operation;
}

export function findOperation<Type extends EditOperation['type']>(
  operations: EditOperation[],
  type: Type,
): OperationOfType<Type> | undefined {
  return operations.find((operation): operation is OperationOfType<Type> => operation.type === type);
}

export function findLayer<Type extends Layer['type']>(
  operations: EditOperation[],
  type: Type,
  id: string | null,
): OperationOfType<Type> | undefined {
  return findOperation(
    operations.filter((operation) => isLayer(operation) && operation.id === id),
    type,
  );
}

function getOperationKey(operation: EditOperation): string {
  return isLayer(operation) ? operation.id : operation.type;
}

/** `key` is a layer's id or another operation's type. */
export function removeOperation(operations: EditOperation[], key: string): EditOperation[] {
  return operations.filter((operation) => getOperationKey(operation) !== key);
}

/** Replaces the operation with the same key at its index, or appends. */
export function setOperation(operations: EditOperation[], operation: EditOperation): EditOperation[] {
  const index = operations.findIndex((other) => getOperationKey(other) === getOperationKey(operation));
  return index === -1
    ? [...operations, operation]
    : operations.map((other, otherIndex) => (otherIndex === index ? operation : other));
}

/** False for an operation at its neutral setting. A photo that has only such operations is not re-encoded. */
export function hasEffect(operation: EditOperation): boolean {
  switch (operation.type) {
    case 'filter':
      return operation.strength > 0;
    case 'adjust':
      return [operation.exposure, operation.contrast, operation.saturation, operation.warmth].some(Boolean);
    case 'crop':
      return operation.rect.width < 1 || operation.rect.height < 1;
    case 'text':
      return operation.text.trim() !== '';
    case 'meme':
      return (operation.topText + operation.bottomText).trim() !== '';
    default:
      return true;
  }
}
