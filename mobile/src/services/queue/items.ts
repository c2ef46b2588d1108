import { z } from 'zod';

import type { ApiErrorCode } from '../../api/errors';
import type { OfferInput, RequestInput } from '../../api/schema';
import { photoItemSchema } from '../photos';

/** Checks the fields that the app reads. The server validates the others when the item is sent. */
function buildBodySchema<Body>(shape: z.ZodRawShape) {
  const schema = z.object(shape);
  return z.custom<Body>((body) => schema.safeParse(body).success);
}

const baseSchema = z.object({
  /** Also the id of the row that the server creates, which makes a repeated send harmless. */
  id: z.string(),
  sequence: z.number(),
  photos: z.array(photoItemSchema),
  /** Consecutive transient failures. */
  retryCount: z.number(),
  /** Set after a permanent failure. The item then waits for the user. */
  errorCode: z.custom<ApiErrorCode>((code) => typeof code === 'string').nullable(),
});

export const queueItemSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('request'),
    body: buildBodySchema<RequestInput>({ field: z.string(), description: z.string() }),
  }),
  baseSchema.extend({
    kind: z.literal('offer'),
    body: buildBodySchema<OfferInput>({
      requestId: z.string(),
      inspectionFee: z.number(),
      estMin: z.number(),
      estMax: z.number(),
    }),
  }),
  baseSchema.extend({
    kind: z.literal('message'),
    body: z.object({ requestId: z.string(), providerId: z.string(), text: z.string().nullable() }),
  }),
  baseSchema.extend({
    kind: z.literal('favourite'),
    body: z.object({ providerId: z.string(), isFavourite: z.boolean() }),
  }),
]);

export type QueueItem = z.infer<typeof queueItemSchema>;
export type QueueItemKind = QueueItem['kind'];
export type QueueItemOf<Kind extends QueueItemKind> = Extract<QueueItem, { kind: Kind }>;
export type NewQueueItem = {
  [Kind in QueueItemKind]: Pick<QueueItemOf<Kind>, 'id' | 'kind' | 'body' | 'photos'>;
}[QueueItemKind];

const PERSISTENT_FAILURE_COUNT = 3;

/** Items of one partition are sent in order. Partitions do not wait for each other. */
export function getPartitionKey(item: QueueItem): string {
  if (item.kind === 'request') return item.id;
  return item.kind === 'favourite' ? item.body.providerId : item.body.requestId;
}

export function isUploadFailing({ photos, errorCode, retryCount }: QueueItem): boolean {
  const isFailing = errorCode !== null || retryCount >= PERSISTENT_FAILURE_COUNT;
  return isFailing && photos.some((photo) => !photo.path);
}
