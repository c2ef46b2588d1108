import { isSameDay } from 'date-fns/isSameDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import { t } from 'i18next';

import type { MessageResponse, ParticipantRequest, PriceChangeResponse } from '../../api/schema';
import { formatMoney } from '../../format/money';
import type { QueueItemOf } from '../../services/queue';

export interface EventRow {
  kind: 'event';
  id: string;
  time: string;
  label: string;
  /** A price that waits for the customer's decision. */
  isPending?: boolean;
}

interface SentRow {
  kind: 'sent';
  id: string;
  time: string;
  message: MessageResponse;
  /** False if the same sender's next message follows within the minute. */
  showsTime: boolean;
}

export type MessageRow = SentRow | { kind: 'queued'; id: string; item: QueueItemOf<'message'> };
export type ChatRow = MessageRow | EventRow | { kind: 'day'; id: string; time: string };

interface ChatContent {
  /** Newest first. */
  messages: MessageResponse[];
  hasOlderMessages: boolean;
  queuedItems: QueueItemOf<'message'>[];
  /** Set if this thread's provider holds the job. */
  job?: ParticipantRequest;
}

function buildPriceRows({ id, amount, status, createdAt, decidedAt }: PriceChangeResponse): EventRow[] {
  const buildRow = (step: 'proposed' | 'approved' | 'rejected', time: string): EventRow => ({
    kind: 'event',
    id: `${id}-${step}`,
    time,
    label: t(`chat.price.${step}`, { amount: formatMoney(amount) }),
    isPending: status === 'pending',
  });
  const proposal = buildRow('proposed', createdAt);
  if (status === 'pending' || status === 'superseded') return [proposal];
  const decision = buildRow(status, decidedAt ?? createdAt);
  // A first price within the estimate takes effect without a proposal.
  return Date.parse(decision.time) > Date.parse(createdAt) ? [proposal, decision] : [decision];
}

function buildEventRows({ timeline, priceChanges }: ParticipantRequest): EventRow[] {
  const statusRows = timeline
    // The price's own row stands for price_set.
    .filter(({ status }) => status !== 'open' && status !== 'price_set')
    .map(({ status, occurredAt }): EventRow => ({
      kind: 'event',
      id: `${status}-${occurredAt}`,
      time: occurredAt,
      label: t(`requests.status.${status}`),
    }));
  return [...statusRows, ...priceChanges.flatMap(buildPriceRows)];
}

function isContinuedBy(row: SentRow, nextRow?: SentRow | EventRow): boolean {
  return (
    nextRow?.kind === 'sent' &&
    nextRow.message.senderId === row.message.senderId &&
    isSameMinute(nextRow.time, row.time)
  );
}

/** Newest first, for an inverted list. Unsent messages come after everything that the server has. */
export function buildChatRows({ messages, hasOlderMessages, queuedItems, job }: ChatContent): ChatRow[] {
  const sentRows = messages
    .map((message): SentRow => ({
      kind: 'sent',
      id: message.id,
      time: message.sentAt,
      message,
      showsTime: true,
    }))
    .reverse();
  const startTime = hasOlderMessages && sentRows[0] ? Date.parse(sentRows[0].time) : 0;
  const eventRows = (job ? buildEventRows(job) : []).filter(({ time }) => Date.parse(time) >= startTime);
  const history = [...eventRows, ...sentRows].sort(
    (first, second) => Date.parse(first.time) - Date.parse(second.time),
  );

  const rows: ChatRow[] = [];
  history.forEach((row, index) => {
    const previousRow = history[index - 1];
    if (!previousRow || !isSameDay(previousRow.time, row.time)) {
      rows.push({ kind: 'day', id: `day-${row.id}`, time: row.time });
    }
    rows.push(row.kind === 'sent' ? { ...row, showsTime: !isContinuedBy(row, history[index + 1]) } : row);
  });
  // A message whose ack was lost is both stored and queued until its retry.
  const sentIds = new Set(messages.map(({ id }) => id));
  for (const item of queuedItems) if (!sentIds.has(item.id)) rows.push({ kind: 'queued', id: item.id, item });
  return rows.reverse();
}
