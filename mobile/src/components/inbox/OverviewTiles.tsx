import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../format/money';
import { useProviderOverview } from '../../hooks/ownProvider';
import { Card } from '../ui/Card';
import { MetricCard } from '../ui/MetricCard';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders nothing after a failure: the list below has the error state, whose Retry reloads both. */
export function OverviewTiles() {
  const { t } = useTranslation();
  const { data: overview, isLoading } = useProviderOverview();
  if (isLoading) {
    return (
      <Column gap="sm">
        <Skeleton height={102} />
        <Skeleton height={74} />
      </Column>
    );
  }
  if (!overview) return null;
  return (
    <Column gap="sm" testID="provider-overview">
      <Card>
        <Column gap="none">
          <SectionHeader
            title={t('provider.overview.monthTotal')}
            trailing={
              overview.monthJobCount > 0 && t('common.rating.jobCount', { count: overview.monthJobCount })
            }
          />
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(overview.monthTotal)}
          </Text>
        </Column>
      </Card>
      <Row align="stretch">
        <MetricCard
          label={t('provider.overview.rating')}
          value={overview.ratingAverage?.toFixed(1) ?? t('common.rating.new')}
        />
        <MetricCard label={t('provider.overview.jobsDone')} value={String(overview.jobsDone)} />
        <MetricCard label={t('provider.overview.pendingOffers')} value={String(overview.pendingOfferCount)} />
      </Row>
    </Column>
  );
}
