import { z } from 'zod';

import type { RequestInput } from '../api/schema';
import { SERVICE_FIELDS } from '../api/serviceFields';
import { buildUploadedPhoto, photoItemSchema } from '../services/photos';

const TEXT_FIELDS = ['description', 'addressText'] as const;

/** The values of the New Request form, complete or not. */
export const requestDraftSchema = z.object({
  field: z.enum(SERVICE_FIELDS).nullable(),
  description: z.string(),
  photos: z.array(photoItemSchema),
  addressText: z.string(),
  areaId: z.string().nullable(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  preferredAt: z.string().nullable(),
  targetProviderId: z.string().nullable(),
});

export type RequestDraft = z.infer<typeof requestDraftSchema>;

export function buildEmptyDraft(areaId: string | null): RequestDraft {
  return {
    field: null,
    description: '',
    photos: [],
    addressText: '',
    areaId,
    pin: null,
    preferredAt: null,
    targetProviderId: null,
  };
}

export function hasContent({ description, addressText, photos }: RequestDraft): boolean {
  return description.trim() !== '' || addressText.trim() !== '' || photos.length > 0;
}

/** Replaces the values that `prefill` has. An address replaces the pin too, since they describe one site. */
export function applyPrefill(draft: RequestDraft, prefill: Partial<RequestInput>): RequestDraft {
  const { lat, lng } = prefill;
  const pin = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
  return {
    field: prefill.field ?? draft.field,
    description: prefill.description || draft.description,
    photos: prefill.photos?.map(buildUploadedPhoto) ?? draft.photos,
    addressText: prefill.addressText || draft.addressText,
    areaId: prefill.areaId ?? draft.areaId,
    pin: pin ?? (prefill.addressText ? null : draft.pin),
    preferredAt: prefill.preferredAt ?? draft.preferredAt,
    targetProviderId: prefill.targetProviderId ?? draft.targetProviderId,
  };
}

/** The first text typed into `previous` that `next` no longer contains. */
export function findReplacedText(previous: RequestDraft, next: RequestDraft): string | undefined {
  const name = TEXT_FIELDS.find((textField) => !next[textField].includes(previous[textField].trim()));
  return name && previous[name];
}
