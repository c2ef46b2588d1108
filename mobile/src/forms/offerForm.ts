import { t } from 'i18next';
import { z } from 'zod';

import type { OfferInput } from '../api/schema';
import { formatMoney, parseAmount } from '../format/money';
import { formatDuration } from '../format/time';
import { buildAmountSchema, buildTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export type OfferTermsInput = Omit<OfferInput, 'id' | 'requestId' | 'replacesOfferId'>;

export const ARRIVAL_PRESET_MINUTES = [30, 45, 60, 120, 1440];
export const DURATION_UNITS = ['minutes', 'hours'] as const;
const MINUTES_PER_UNIT = { minutes: 1, hours: 60 };

// The estimate and the arrival are nested objects, so that their rules run while other fields are invalid.
const estimateSchema = z
  .object({ estMin: buildAmountSchema(LIMITS.price), estMax: buildAmountSchema(LIMITS.price) })
  .superRefine(({ estMin, estMax }, context) => {
    if (estMin <= estMax) return;
    const message = t('provider.offerForm.maxBelowMin', { minimum: formatMoney(estMin) });
    context.addIssue({ code: 'custom', path: ['estMax'], message });
  });

const arrivalSchema = z
  .object({
    preset: z.union([z.number(), z.literal('custom')]).nullable(),
    duration: z.string(),
    unit: z.enum(DURATION_UNITS),
  })
  .transform(({ preset, duration, unit }, context) => {
    const rejectField = (name: string, message: string) => {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    };
    if (preset === null) return rejectField('preset', t('provider.offerForm.arrivalRequired'));
    if (preset !== 'custom') return preset;

    const result = parseAmount(duration);
    if ('error' in result) return rejectField('duration', t('provider.offerForm.durationNotANumber'));
    const minutes = Math.round(result.amount * MINUTES_PER_UNIT[unit]);
    if (minutes >= LIMITS.minArrivalMinutes && minutes <= LIMITS.arrivalMinutes) return minutes;
    const range = {
      minimum: formatDuration(LIMITS.minArrivalMinutes),
      maximum: formatDuration(LIMITS.arrivalMinutes),
    };
    return rejectField('duration', t('provider.offerForm.durationOutOfRange', range));
  });

export const offerPriceSchema = z.object({
  inspectionFee: buildAmountSchema(LIMITS.inspectionFee),
  estimate: estimateSchema,
});

export const offerSchema = offerPriceSchema
  .extend({ arrival: arrivalSchema, note: buildTextSchema(0, LIMITS.noteLength) })
  .transform(({ estimate, arrival, ...terms }): OfferTermsInput => ({
    ...terms,
    ...estimate,
    arrivalMinutes: arrival,
  }));

export type OfferValues = z.input<typeof offerSchema>;

function buildArrivalValues(minutes?: number): OfferValues['arrival'] {
  if (minutes === undefined || ARRIVAL_PRESET_MINUTES.includes(minutes)) {
    return { preset: minutes ?? null, duration: '', unit: 'minutes' };
  }
  const unit = minutes % MINUTES_PER_UNIT.hours === 0 ? 'hours' : 'minutes';
  return { preset: 'custom', duration: String(minutes / MINUTES_PER_UNIT[unit]), unit };
}

/** The form's initial values: empty, or those of the offer that is being revised. */
export function buildOfferValues(terms?: OfferTermsInput | null): OfferValues {
  return {
    inspectionFee: String(terms?.inspectionFee ?? ''),
    estimate: { estMin: String(terms?.estMin ?? ''), estMax: String(terms?.estMax ?? '') },
    arrival: buildArrivalValues(terms?.arrivalMinutes),
    note: terms?.note ?? '',
  };
}
