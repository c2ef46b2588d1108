import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoneyRange } from '../../format/money';
import { offerPriceSchema, type OfferTermsInput, type OfferValues } from '../../forms/offerForm';
import { isWideEstimate } from '../../services/offerComparison';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface OfferFieldsProps {
  form: UseFormReturn<OfferValues, unknown, OfferTermsInput>;
}

/** Two amounts in one row, with one error line below both. */
function EstimateFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const bounds = {
    estMin: useController({ control: form.control, name: 'estimate.estMin' }),
    estMax: useController({ control: form.control, name: 'estimate.estMax' }),
  };
  const error = bounds.estMin.fieldState.error ?? bounds.estMax.fieldState.error;
  return (
    <Column gap="sm">
      <Row align="flex-end">
        {(['estMin', 'estMax'] as const).map((name) => {
          const { field, fieldState } = bounds[name];
          const changeAmount = (text: string) => {
            field.onChange(text);
            // A new minimum can cause or resolve the maximum's error.
            if (bounds.estMax.fieldState.isTouched) void form.trigger('estimate.estMax');
          };
          return (
            <Column key={name} gap="sm" grows>
              <Text variant="overline">{t(`provider.offerForm.${name}`)}</Text>
              <Input
                ref={field.ref}
                aria-label={t(`provider.offerForm.${name}`)}
                inputMode="decimal"
                leading={<Text color="textTertiary">₪</Text>}
                value={field.value}
                hasError={fieldState.invalid}
                onChangeText={changeAmount}
                onBlur={field.onBlur}
              />
            </Column>
          );
        })}
      </Row>
      {error?.message ? <Hint tone="danger" text={error.message} /> : null}
    </Column>
  );
}

function TotalPreview({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  const price = offerPriceSchema.safeParse(useWatch({ control: form.control })).data;
  const total =
    price &&
    formatMoneyRange(
      price.inspectionFee + price.estimate.estMin,
      price.inspectionFee + price.estimate.estMax,
    );
  return (
    <Card variant="accent" testID="offer-total">
      <Column gap="none">
        <Text variant="overline" color="accent">
          {t('requests.price.totalWithFee')}
        </Text>
        <Text variant="title">{total ?? '–'}</Text>
      </Column>
      {price && isWideEstimate(price.estimate) ? (
        <Hint tone="warning" text={t('provider.offerForm.wideEstimate')} />
      ) : (
        <Hint text={t('provider.offerForm.approvalHint')} />
      )}
    </Card>
  );
}

export function OfferPriceFields({ form }: OfferFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField
        control={form.control}
        name="inspectionFee"
        label={t('provider.offerForm.inspectionFee')}
      />
      <EstimateFields form={form} />
      <TotalPreview form={form} />
    </>
  );
}
