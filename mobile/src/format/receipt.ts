import { t } from 'i18next';

import type { ParticipantRequest } from '../api/schema';
import { formatMoney } from './money';
import { formatName } from './names';
import { formatDate, formatDateWithYear, formatTime } from './time';

interface ReceiptLine {
  label: string;
  value: string;
}

interface Receipt {
  details: ReceiptLine[];
  charges: ReceiptLine[];
  total: ReceiptLine;
}

/** A shared receipt is read on later days, so it never says "today". */
function formatAbsoluteTime(value: string): string {
  return t('common.time.dayAndTime', { day: formatDate(value), time: formatTime(value) });
}

/** Null until the job is closed. Only the last approved price counts towards the total. */
export function buildReceipt(request: ParticipantRequest): Receipt | null {
  const { acceptedOffer, provider, totalPrice } = request;
  const closedAt = request.timeline.find((entry) => entry.status === 'closed')?.occurredAt;
  if (!acceptedOffer || !provider || totalPrice === null || !closedAt) return null;

  const approvedPrices = request.priceChanges.filter((change) => change.status === 'approved');
  const priceLines = approvedPrices.map((change, index) => ({
    label: t(
      index === approvedPrices.length - 1
        ? 'requests.receipt.approvedPrice'
        : 'requests.receipt.replacedPrice',
      {
        time: formatAbsoluteTime(change.decidedAt ?? change.createdAt),
      },
    ),
    value: formatMoney(change.amount),
  }));
  return {
    details: [
      { label: t('requests.receipt.provider'), value: formatName(provider.displayName) },
      { label: t('requests.receipt.closedAt'), value: formatDateWithYear(closedAt) },
    ],
    charges: [
      { label: t('requests.price.inspectionFee'), value: formatMoney(acceptedOffer.inspectionFee) },
      ...priceLines,
    ],
    total: { label: t('requests.receipt.total'), value: formatMoney(totalPrice) },
  };
}

export function formatReceiptText(request: ParticipantRequest, receipt: Receipt): string {
  const lines = [...receipt.details, ...receipt.charges, receipt.total].map(
    ({ label, value }) => `${label}: ${value}`,
  );
  return [`${t('requests.receipt.heading')} · ${t(`common.fields.${request.field}`)}`, ...lines].join('\n');
}
