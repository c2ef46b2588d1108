import { t } from 'i18next';
import { z } from 'zod';

import type { ProviderAccount, ProviderKind, ServiceField, UserResponse } from '../api/schema';
import { buildUploadedPhoto, photoItemSchema } from '../services/photos';
import { buildTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export const PROVIDER_KINDS = ['craftsperson', 'shop'] as const satisfies ProviderKind[];

/** The values that an approved provider can still edit. */
export const profileSchema = z.object({
  fields: z.array(z.custom<ServiceField>()).min(1, { error: () => t('application.fields.required') }),
  cityId: z.string(),
  areaIds: z.array(z.string()).min(1, { error: () => t('application.areas.required') }),
  bio: buildTextSchema(0, LIMITS.bioLength),
  portfolio: z.array(photoItemSchema),
});

export const applicationSchema = profileSchema.extend({
  kind: z.enum(PROVIDER_KINDS),
  displayName: buildTextSchema(1, LIMITS.nameLength),
  /** A list with at most one photo, as `PhotoField` expects. */
  identityPhoto: z.array(photoItemSchema).min(1, { error: () => t('application.identity.required') }),
});

/** The types of an application's values without their rules, since a draft is incomplete. */
export const applicationDraftSchema = applicationSchema.extend({
  displayName: z.string(),
  fields: z.array(z.custom<ServiceField>()),
  areaIds: z.array(z.string()),
  bio: z.string(),
  identityPhoto: z.array(photoItemSchema),
});

export type ProfileValues = z.infer<typeof profileSchema>;
export type ApplicationValues = z.infer<typeof applicationSchema>;

/** The steps that take input. The review follows the last of them. */
export const APPLICATION_STEPS = [
  { name: 'name', fieldNames: ['kind', 'displayName'] },
  { name: 'fields', fieldNames: ['fields'] },
  { name: 'areas', fieldNames: ['cityId', 'areaIds'] },
  { name: 'portfolio', fieldNames: ['bio', 'portfolio'] },
  { name: 'identity', fieldNames: ['identityPhoto'] },
] as const satisfies { name: string; fieldNames: (keyof ApplicationValues)[] }[];

export const REVIEW_STEP_INDEX = APPLICATION_STEPS.length;

export type ApplicationStepName = (typeof APPLICATION_STEPS)[number]['name'];

/** The index of the first step with a field in `errors`, or of the review if there is none. */
export function findInvalidStepIndex(errors: object): number {
  const index = APPLICATION_STEPS.findIndex(({ fieldNames }) => fieldNames.some((name) => name in errors));
  return index === -1 ? REVIEW_STEP_INDEX : index;
}

export function buildProfileValues({
  fields,
  cityId,
  areaIds,
  bio,
  portfolio,
}: ProviderAccount): ProfileValues {
  return { fields, cityId, areaIds, bio, portfolio: portfolio.map(buildUploadedPhoto) };
}

/** A first application starts from the user's account, and a later one from the submitted application. */
export function buildApplicationValues(user: UserResponse, provider?: ProviderAccount): ApplicationValues {
  const emptyProfile = {
    fields: [],
    cityId: user.cityId ?? '',
    areaIds: user.areaId ? [user.areaId] : [],
    bio: '',
    portfolio: [],
  };
  return {
    ...(provider ? buildProfileValues(provider) : emptyProfile),
    kind: provider?.kind ?? 'craftsperson',
    displayName: user.displayName ?? '',
    identityPhoto: provider?.identityPhoto ? [buildUploadedPhoto(provider.identityPhoto)] : [],
  };
}
