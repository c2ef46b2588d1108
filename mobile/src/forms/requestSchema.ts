import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { t } from 'i18next';
import { z } from 'zod';

import { ApiError } from '../api/errors';
import type { RequestInput } from '../api/schema';
import { SERVICE_FIELDS } from '../api/serviceFields';
import { buildTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';
import { type RequestDraft, requestDraftSchema } from './requestDraft';

/** The server accepts a preferredAt less than 365 days ahead. */
const MAX_DAYS_AHEAD = 363;

export const requestSchema = requestDraftSchema.extend({
  field: requestDraftSchema.shape.field.pipe(
    z.enum(SERVICE_FIELDS, { error: () => t('compose.errors.field') }),
  ),
  description: buildTextSchema(LIMITS.minDescriptionLength, LIMITS.descriptionLength),
  addressText: buildTextSchema(1, LIMITS.addressLength),
  preferredAt: requestDraftSchema.shape.preferredAt.refine((value) => value === null || isFuture(value), {
    error: () => t('compose.errors.preferredAt'),
  }),
});

export type RequestValues = z.output<typeof requestSchema>;

export function getLatestPreferredTime(now: Date): Date {
  return addDays(now, MAX_DAYS_AHEAD);
}

/** Leaves out the photos, whose paths the queue adds after uploading them. */
export function buildRequestBody(id: string, values: RequestValues) {
  const { field, description, addressText, areaId, pin, preferredAt, targetProviderId } = values;
  return {
    id,
    field,
    description,
    addressText,
    areaId,
    ...pin,
    preferredAt,
    mode: targetProviderId ? 'direct' : 'open',
    targetProviderId,
  } satisfies RequestInput;
}

const FORM_FIELDS_BY_API_FIELD: Record<string, keyof RequestDraft | undefined> = {
  field: 'field',
  description: 'description',
  photos: 'photos',
  addressText: 'addressText',
  cityId: 'areaId',
  areaId: 'areaId',
  lat: 'pin',
  lng: 'pin',
  preferredAt: 'preferredAt',
  targetProviderId: 'targetProviderId',
};

/** The form fields that the server rejected. */
export function getRejectedFields(error: unknown): (keyof RequestDraft)[] {
  if (!(error instanceof ApiError)) return [];
  if (error.code === 'provider_unavailable') return ['targetProviderId'];
  return Object.keys(error.fieldErrors).flatMap((name) => FORM_FIELDS_BY_API_FIELD[name] ?? []);
}
