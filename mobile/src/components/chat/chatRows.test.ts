import { buildJob } from '../../../test/builders';
import { buildMessage, THREAD_KEY } from '../../../test/chatBuilders';
import { buildPriceChange } from '../../../test/priceBuilders';
import type { PriceChangeResponse } from '../../api/schema';
import { removeDirectionMarks } from '../../format/text';
import { buildChatRows } from './chatRows';

const PROPOSED_AT = '2027-01-10T10:10:00Z';
const DECIDED_AT = '2027-01-10T10:12:00Z';

/** Oldest first, as they are read on screen. */
function describeRows(content: Partial<Parameters<typeof buildChatRows>[0]>) {
  return buildChatRows({ messages: [], hasOlderMessages: false, queuedItems: [], ...content })
    .reverse()
    .map((row) => (row.kind === 'event' ? removeDirectionMarks(row.label) : row.kind));
}

test("a separator precedes each day's first message, in local time", () => {
  const times = ['2027-01-10T22:30:00Z', '2027-01-10T21:30:00Z', '2027-01-10T09:00:00Z'];

  const messages = times.map((sentAt) => buildMessage({ id: sentAt, sentAt }));

  expect(describeRows({ messages })).toEqual(['day', 'sent', 'sent', 'day', 'sent']);
});

test('status events appear between messages by time', () => {
  const job = buildJob({
    timeline: [
      { status: 'accepted', occurredAt: '2027-01-10T10:00:00Z' },
      { status: 'on_the_way', occurredAt: '2027-01-10T10:06:00Z' },
    ],
  });

  expect(describeRows({ job, messages: [buildMessage()] })).toEqual([
    'day',
    'Offer accepted',
    'sent',
    'On the way',
  ]);
});

test('an event older than the loaded page is left out', () => {
  expect(describeRows({ job: buildJob(), messages: [buildMessage()], hasOlderMessages: true })).toEqual([
    'day',
    'sent',
  ]);
});

test.each<[PriceChangeResponse['status'], string | null, string[]]>([
  ['pending', null, ['Price proposed: ₪350.00']],
  ['approved', PROPOSED_AT, ['Price agreed: ₪350.00']],
  ['approved', DECIDED_AT, ['Price proposed: ₪350.00', 'Price agreed: ₪350.00']],
  ['rejected', DECIDED_AT, ['Price proposed: ₪350.00', 'Price rejected: ₪350.00']],
])('a price with status=%s and decidedAt=%s gives its events', (status, decidedAt, expectedLabels) => {
  const change = buildPriceChange({ status, createdAt: PROPOSED_AT, decidedAt });

  const job = buildJob({ status: 'price_set', priceChanges: [change] });

  expect(describeRows({ job })).toEqual(['day', ...expectedLabels]);
});

test('a message that is both stored and still queued has one bubble', () => {
  const body = { ...THREAD_KEY, text: 'On my way' };
  const item = {
    kind: 'message' as const,
    id: 'message-1',
    body,
    photos: [],
    sequence: 1,
    retryCount: 1,
    errorCode: null,
  };

  expect(describeRows({ messages: [buildMessage()], queuedItems: [item] })).toEqual(['day', 'sent']);
});
