import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/schema';
import { formatName } from '../../format/names';
import { formatPercent } from '../../format/reliability';
import { useLocationNames } from '../../hooks/locations';
import { useServiceAreaNames } from '../../hooks/useServiceAreaNames';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Avatar } from '../ui/Avatar';
import { Hint } from '../ui/Hint';
import { MetricCard } from '../ui/MetricCard';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** Two rows, so that a full portfolio does not push the reviews several screens down. */
const PORTFOLIO_TILE_COUNT = 6;

function Statistics({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const { ratingAverage, jobsDone, withinEstimatePercent, onTimePercent } = provider;
  return (
    <Column gap="sm">
      <Row align="stretch">
        <MetricCard
          label={t('browse.profile.rating')}
          value={ratingAverage?.toFixed(1) ?? t('common.rating.new')}
        />
        <MetricCard label={t('browse.profile.jobsDone')} value={String(jobsDone)} />
      </Row>
      {withinEstimatePercent === null || onTimePercent === null ? (
        <Hint text={t('browse.profile.recordHint')} />
      ) : (
        <Row align="stretch">
          <MetricCard
            label={t('browse.profile.withinEstimate')}
            value={formatPercent(withinEstimatePercent)}
          />
          <MetricCard label={t('browse.profile.onTime')} value={formatPercent(onTimePercent)} />
        </Row>
      )}
    </Column>
  );
}

/** Everything on a profile above its reviews. */
export function ProfileSummary({ provider }: { provider: ProviderProfile }) {
  const { t } = useTranslation();
  const { getCityName } = useLocationNames();
  const areaNames = useServiceAreaNames(provider);
  return (
    <Column gap="lg">
      <Row gap="md">
        <Avatar name={provider.displayName} size={64} />
        <Column gap="xs" grows>
          <Text variant="screenTitle" role="heading">
            {formatName(provider.displayName)}
          </Text>
          <Row wraps gap="xs">
            <Tag tone="accent" icon={BadgeCheck} label={t('browse.provider.verified')} />
            {provider.kind === 'shop' && <Tag icon={Store} label={t('common.providerKinds.shop')} />}
            {provider.fields.map((field) => (
              <Tag key={field} label={t(`common.fields.${field}`)} />
            ))}
          </Row>
        </Column>
      </Row>
      <Statistics provider={provider} />
      <Column gap="sm">
        {provider.bio ? <Text color="textSecondary">{provider.bio}</Text> : null}
        <Hint icon={MapPin} text={`${getCityName(provider.cityId)}: ${areaNames}`} />
      </Column>
      {provider.portfolio.length > 0 && (
        <Column gap="sm">
          <SectionHeader
            title={t('browse.profile.portfolio')}
            trailing={t('common.photoCount', { count: provider.portfolio.length })}
          />
          <PhotoGrid paths={provider.portfolio} maxTileCount={PORTFOLIO_TILE_COUNT} />
        </Column>
      )}
      <SectionHeader
        title={t('browse.profile.reviews')}
        trailing={provider.ratingCount > 0 && t('common.rating.count', { count: provider.ratingCount })}
      />
    </Column>
  );
}
