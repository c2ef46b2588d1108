import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { OfferResponse } from '../../api/schema';
import { formatMoney, formatMoneyRange } from '../../format/money';
import { buildAmountSchema, buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useAdvanceStage, useProposePrice } from '../../hooks/providerActions';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { FormSheet } from '../ui/FormSheet';
import { Hint } from '../ui/Hint';
import { NoteField } from '../ui/NoteField';

interface PriceSheetProps {
  offer: OfferResponse;
  /** The first price advances the job to price_set. Every later one is a proposal. */
  isFirstPrice: boolean;
  onClose(): void;
}

const amountSchema = buildAmountSchema(LIMITS.price);
const approvalSchema = z.object({ amount: amountSchema, reason: buildTextSchema(1, LIMITS.noteLength) });
// A reason that was typed for an earlier amount is hidden, so it must be neither validated nor sent.
const amountOnlySchema = z.object({ amount: amountSchema, reason: z.string().transform(() => '') });

type PriceValues = z.output<typeof approvalSchema>;

export function PriceSheet({ offer, isFirstPrice, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const advanceStage = useAdvanceStage(offer.requestId);
  const proposePrice = useProposePrice(offer.requestId);

  const isApprovalRequired = (amountText: string) => {
    const amount = amountSchema.safeParse(amountText).data;
    return !isFirstPrice || (amount !== undefined && (amount < offer.estMin || amount > offer.estMax));
  };
  const form = useForm<z.input<typeof approvalSchema>, unknown, PriceValues>({
    resolver: (values, context, options) =>
      zodResolver(isApprovalRequired(values.amount) ? approvalSchema : amountOnlySchema)(
        values,
        context,
        options,
      ),
    defaultValues: { amount: '', reason: '' },
  });
  const submitPrice = ({ amount, reason }: PriceValues) =>
    isFirstPrice
      ? advanceStage.mutate({ status: 'price_set', price: amount, reason }, { onSuccess: onClose })
      : proposePrice.mutate({ amount, reason }, { onSuccess: onClose });

  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = amountSchema.safeParse(amountText).data;
  const needsApproval = isApprovalRequired(amountText);
  return (
    <FormSheet
      title={t(isFirstPrice ? 'provider.price.firstTitle' : 'provider.price.propose')}
      confirmLabel={t(needsApproval ? 'provider.price.requestApproval' : 'provider.price.confirm')}
      isSubmitting={advanceStage.isPending || proposePrice.isPending}
      form={form}
      onSubmit={submitPrice}
      onClose={onClose}
    >
      <Card>
        <DetailRow
          label={t('requests.price.offerEstimate')}
          value={formatMoneyRange(offer.estMin, offer.estMax)}
        />
        <DetailRow
          label={t('requests.price.totalWithFee')}
          value={amount === undefined ? '–' : formatMoney(amount + offer.inspectionFee)}
          valueColor="accent"
        />
      </Card>
      <AmountField control={form.control} name="amount" label={t('provider.price.amount')} />
      {!needsApproval && amount !== undefined && (
        <Hint icon={CircleCheck} text={t('provider.price.withinEstimate')} />
      )}
      {needsApproval && (
        <>
          <Hint
            tone="warning"
            text={t(isFirstPrice ? 'provider.price.outsideEstimate' : 'provider.price.changeNeedsApproval')}
          />
          <NoteField control={form.control} name="reason" label={t('provider.price.reason')} />
        </>
      )}
    </FormSheet>
  );
}
