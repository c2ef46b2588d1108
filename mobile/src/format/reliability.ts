import { t } from 'i18next';

import type { ProviderSummary } from '../api/schema';
import { isolateLtr } from './text';

export function formatPercent(percent: number): string {
  return isolateLtr(`${percent}%`);
}

/** Empty until the provider has enough closed jobs for the server to publish a record. */
export function getReliabilityLabels({ withinEstimatePercent, onTimePercent }: ProviderSummary): string[] {
  if (withinEstimatePercent === null || onTimePercent === null) return [];
  return [
    t('common.rating.withinEstimate', { percent: formatPercent(withinEstimatePercent) }),
    t('common.rating.onTime', { percent: formatPercent(onTimePercent) }),
  ];
}
