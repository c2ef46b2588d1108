import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '../../format/text';
import {
  APPLICATION_STEPS,
  type ApplicationStepName,
  type ApplicationValues,
} from '../../forms/providerForm';
import { useLocationNames } from '../../hooks/locations';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { STEP_ICONS } from './stepIcons';

const MAX_LISTED_AREA_COUNT = 4;

export function ApplicationReview({ onOpenStep }: { onOpenStep(index: number): void }) {
  const { t } = useTranslation();
  const { getCityName, getAreaName } = useLocationNames();
  const values = useFormContext<ApplicationValues>().getValues();
  const separator = t('common.listSeparator');
  const areaSummary =
    values.areaIds.length > MAX_LISTED_AREA_COUNT
      ? t('application.areas.count', { count: values.areaIds.length })
      : values.areaIds.map(getAreaName).join(separator);
  const summaries: Record<ApplicationStepName, string> = {
    name: joinWithDots(t(`common.providerKinds.${values.kind}`), values.displayName.trim()),
    fields: values.fields.map((field) => t(`common.fields.${field}`)).join(separator),
    areas: joinWithDots(getCityName(values.cityId), areaSummary),
    portfolio: joinWithDots(
      t(values.bio.trim() ? 'application.bio.added' : 'application.bio.empty'),
      t('common.photoCount', { count: values.portfolio.length }),
    ),
    identity: t(
      values.identityPhoto.length > 0 ? 'application.identity.attached' : 'application.identity.required',
    ),
  };
  return (
    <>
      <Column gap="none">
        {APPLICATION_STEPS.map(({ name }, index) => (
          <ListRow
            key={name}
            icon={STEP_ICONS[name]}
            title={t(`application.steps.${name}.label`)}
            description={summaries[name]}
            onPress={() => onOpenStep(index)}
          />
        ))}
      </Column>
      <Hint text={t('application.review.hint')} />
    </>
  );
}
